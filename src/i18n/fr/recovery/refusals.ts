export const refusals = {
  title: 'Mes refus',
  detailTitle: 'Ton recours',
  empty: {
    title: 'Un refus ? Chaque jour compte',
    message:
      'Indique la décision et sa date : Jalon te montre le bon recours, compte les jours et te le rappelle.',
  },
  permissionFailed: 'Les rappels n’ont pas pu être activés. Note ton délai dans ton agenda.',
  add: 'Ajouter un refus',
  unknownKind: 'Décision de ton établissement',
  decidedOn: 'Décision du {{date}}',
  remedyTitle: 'Comment faire',
  daysLeft_one: 'jour restant',
  daysLeft_other: 'jours restants',
  dueIn_one: 'Encore {{count}} jour',
  dueIn_other: 'Encore {{count}} jours',
  lastDay: 'Dernier jour',
  stages: {
    time_limit_unknown: {
      badge: 'Délai à vérifier',
      title: 'Trouve ton délai aujourd’hui',
      message:
        'Il doit figurer sur la décision et peut n’être que de quelques jours. S’il n’y est pas, demande-le par écrit, et agis sans attendre.',
    },
    appeal_due: {
      badge: 'À envoyer',
      title: 'Agis au plus tard le {{date}}',
      message: 'Vérifie sur la décision à qui écrire et comment. Garde une preuve datée de ton envoi.',
    },
    appeal_overdue: {
      badge: 'Délai dépassé',
      title: 'Le délai semble dépassé',
      message:
        'En comptant au plus court, il a expiré le {{date}}. Demande tout de suite à l’établissement s’il court encore.',
    },
    appeal_sent: {
      badge: 'Envoyé',
      title: 'Ta démarche est lancée',
      message: 'Garde ta preuve d’envoi, et note ici la réponse quand elle arrive.',
    },
    awaiting_decision: {
      badge: 'En attente',
      title: 'Réponse attendue d’ici le {{date}}',
      message:
        'Surveille ton courrier et ta boîte mail étudiante. Sans réponse à cette date, tu pourras envoyer une mise en demeure.',
    },
    formal_notice_available: {
      badge: 'Sans réponse',
      title: 'Envoie une mise en demeure',
      message:
        'Si tu n’as rien reçu, mets l’établissement en demeure : il aura {{formalNoticeDays}} jours pour te notifier sa décision.',
    },
    awaiting_notice_reply: {
      badge: 'En attente',
      title: 'L’établissement a jusqu’au {{date}}',
      message: 'S’il ne décide rien d’ici là, ton recours sera réputé accepté.',
    },
    deemed_accepted: {
      badge: 'Réputé accepté',
      title: 'Le silence vaut accord',
      message:
        'Si aucune décision n’est intervenue au {{date}}, ton recours est réputé accepté. Demande à l’établissement de le confirmer par écrit et de t’inscrire.',
    },
    accepted: {
      badge: 'Accepté',
      title: 'Ton recours est accepté',
      message: 'Garde la décision, et demande à l’établissement ce qu’il te reste à faire.',
    },
    rejected: {
      badge: 'Rejeté',
      title: 'Ton recours est rejeté',
      message: 'Suis les voies de recours indiquées sur la décision, et consulte un avocat sans attendre.',
    },
  },
  countingNote:
    'Jalon compte au plus court : dès le lendemain de la décision, samedis et jours fériés compris, et dimanches aussi sauf pour un délai en jours ouvrables. Si la décision indique une date ou une heure plus proche, c’est elle qui compte.',
  waitingNote:
    'Jalon compte depuis la date que tu as indiquée. Si l’établissement a reçu ton courrier plus tard, indique plutôt la date de réception.',
  timeline: {
    title: 'Ton suivi',
    appeal: 'Envoi du recours',
    formalNotice: 'Mise en demeure',
    formalNoticeHint: 'Après {{responseDays}} jours sans réponse',
    outcome: 'Réponse',
    pending: 'À venir',
  },
  actions: {
    enterTimeLimit: 'Indiquer le délai',
    writeAppeal: 'Écrire mon recours',
    writeFormalNotice: 'Écrire la mise en demeure',
    appealSent: 'J’ai envoyé mon recours',
    formalNoticeSent: 'J’ai envoyé la mise en demeure',
    outcome: 'J’ai reçu la réponse',
    trackRejection: 'Suivre le nouveau délai',
    talk: 'Parler à quelqu’un',
  },
  remove: {
    action: 'Supprimer ce suivi',
    title: 'Supprimer ce suivi ?',
    message: 'Ses rappels s’arrêtent. Tes lettres sont conservées.',
  },
  form: {
    newTitle: 'Quel refus ?',
    editTitle: 'Mettre à jour',
    kind: 'La décision reçue',
    decisionDate: 'Date de la décision',
    decisionDateHint: 'Celle qui figure sur le courrier ou le mail, même si tu l’as lu plus tard.',
    timeLimitDays: 'Délai indiqué, en jours',
    timeLimitHint: 'Recopie-le de la décision. Laisse vide si tu ne le trouves pas.',
    legalLimitHint_one: 'Sans indication, Jalon compte {{count}} jour.',
    legalLimitHint_other: 'Sans indication, Jalon compte {{count}} jours.',
    legalWorkingLimitHint_one: 'Sans indication, Jalon compte {{count}} jour ouvrable.',
    legalWorkingLimitHint_other: 'Sans indication, Jalon compte {{count}} jours ouvrables.',
    isWorkingDays: 'Jours ouvrables',
    isWorkingDaysHint: 'Seulement si la décision le précise',
    appealSentDate: 'Recours envoyé le',
    formalNoticeSentDate: 'Mise en demeure envoyée le',
    formalNoticeHint: 'Laisse vide si tu n’en as pas envoyé.',
    outcome: 'Réponse reçue',
    outcomes: { none: 'Pas encore', accepted: 'Accepté', rejected: 'Rejeté' },
    errors: {
      kind_required: 'Choisis la décision que tu as reçue.',
      date_required: 'Indique la date de la décision.',
      date_unreadable: 'Cette date n’est pas lisible.',
      time_limit_invalid: 'Indique un nombre entier de jours, de 1 à 365.',
      future: 'Cette date est dans le futur.',
      before_decision: 'Le recours ne peut pas précéder la décision.',
      appeal_missing: 'Indique d’abord la date de ton recours.',
      notice_too_early:
        'Une mise en demeure n’est prévue que {{responseDays}} jours après le recours. Renvoie-la une fois ce délai passé.',
    },
  },
  reminders: {
    appeal_due: { title: 'Ton délai de recours court', body: '{{remedy}} : dernier jour le {{date}}.' },
    time_limit_unknown: {
      title: 'As-tu trouvé ton délai ?',
      body: 'Il figure sur la décision et peut être très court.',
    },
    formal_notice_available: {
      title: 'Toujours pas de réponse ?',
      body: 'Tu peux maintenant envoyer une mise en demeure.',
    },
    deemed_accepted: {
      title: 'Le délai de l’établissement est écoulé',
      body: 'Sans décision de sa part, ton recours est réputé accepté.',
    },
  },
};
