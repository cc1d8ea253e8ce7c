export const letters = {
  title: 'Mes lettres',
  drafts: 'Tes brouillons',
  newLetter: 'Nouvelle lettre',
  intro:
    'Réponds à quelques questions : Jalon rédige ta lettre en français, avec ton parcours. Tu gardes le dernier mot.',
  kinds: {
    derogation: { title: 'Demande de dérogation', hint: 'Pour t’inscrire sans être finançable' },
    internal_appeal: { title: 'Recours interne', hint: 'Contre un refus d’inscription' },
    formal_notice: { title: 'Mise en demeure', hint: 'Si ton recours reste sans réponse' },
    programme_change: { title: 'Allègement ou réorientation', hint: 'Pour adapter ton année' },
  },
  progress: 'Étape {{stepNumber}} sur {{stepCount}}',
  autosave: 'Enregistré au fur et à mesure',
  showLetter: 'Voir ma lettre',
  previous: 'Précédent',
  steps: {
    sender: 'Qui écrit ?',
    request: 'Ta demande',
    circumstances: 'Que s’est-il passé ?',
    plan: 'Et maintenant ?',
    annexes: 'Que joins-tu ?',
  },
  fields: {
    senderName: { label: 'Prénom et nom', hint: 'Comme sur ta carte d’identité.' },
    senderAddress: { label: 'Adresse', hint: 'Rue et numéro, puis code postal et commune.' },
    senderContact: { label: 'E-mail ou téléphone', hint: 'Pour recevoir la réponse.' },
    studentNumber: { label: 'Matricule', hint: 'Facultatif.' },
    place: { label: 'Ville où tu écris', hint: 'Facultatif. Elle précède la date.' },
    institution: { label: 'Établissement', hint: 'Son nom complet.' },
    addressee: {
      label: 'Destinataire et adresse',
      hint: 'Celui qu’indique la décision ou le règlement des études.',
    },
    programme: { label: 'Cursus', hint: 'Celui que concerne ta lettre.' },
    newProgramme: { label: 'Nouveau cursus', hint: 'Celui que tu veux rejoindre.' },
    argument: {
      label: 'Pourquoi la décision est-elle fausse ?',
      hint: 'Par exemple une année comptée à tort, ou des crédits oubliés.',
    },
    changes: {
      label: 'Qu’est-ce qui a changé ?',
      hint: 'Ce qui est réglé, ou l’aide que tu as trouvée. Écris des phrases, à la première personne.',
    },
    plan: {
      label: 'Quel est ton projet ?',
      hint: 'Tes raisons, ta méthode, les UE que tu veux garder ou retirer.',
    },
    annexes: {
      label: 'Autres pièces jointes',
      hint: 'Une par ligne, par exemple la décision ou tes relevés de notes. Jalon les numérote.',
    },
  },
  agreement: {
    label: 'Accords de la lettre',
    feminine: 'Au féminin',
    masculine: 'Au masculin',
    neutral: 'Sans accord',
  },
  academicYear: 'Année académique',
  letterDate: 'Date de la lettre',
  decisionDate: 'Date du refus',
  appealSentDate: 'Date de ton recours interne',
  prematureNotice:
    'Trop tôt : cette lettre doit être datée et envoyée au moins {{responseDays}} jours après ton recours.',
  weeklyHours: {
    label: 'Heures d’étude par semaine',
    hint: 'Facultatif. Ne promets que ce que tu tiendras.',
    error: 'Indique un nombre d’heures entre 1 et {{max}}.',
  },
  contest: {
    title: 'Je conteste ma non-finançabilité',
    hint: 'Si tu penses que le calcul est faux. Sans cette mention, le Commissaire du Gouvernement ne rend pas d’avis.',
    supported: 'D’après ton parcours, tu es finançable : la lettre cite ce calcul et ses articles.',
    unsupported:
      'Jalon ne peut pas confirmer ta finançabilité pour cette année et ce cursus. La lettre ne cite donc pas son calcul : explique toi-même l’erreur.',
  },
  unanswered: {
    title: 'Je n’ai reçu aucune réponse',
    hint: 'Vérifie ton courrier et ta boîte mail étudiante.',
  },
  changeKind: {
    label: 'Ce que tu veux faire',
    reorient: { title: 'Me réorienter', hint: 'En bloc 1, vers un autre cursus' },
    lighten_term: { title: 'Alléger le deuxième quadrimestre', hint: 'En bloc 1, avec le jury' },
    lighten_grounds: {
      title: 'Alléger pour un motif attesté',
      hint: 'À titre exceptionnel, avec des preuves',
    },
  },
  truthNotice:
    'N’écris que ce qui est vrai et que tu peux prouver : une fausse déclaration est une fraude, qui te ferme tous les établissements de la Fédération pendant plusieurs années.',
  groundsLabel: 'Ce qui a pesé sur tes études',
  grounds: {
    illness: { title: 'Santé', annex: 'Par exemple : certificat médical.' },
    bereavement: { title: 'Deuil', annex: 'Par exemple : acte de décès.' },
    work: { title: 'Travail', annex: 'Par exemple : contrat et fiches de paie.' },
    social: { title: 'Difficultés sociales', annex: 'Par exemple : attestation du service social.' },
    other: { title: 'Autre', annex: 'Le nom du document que tu joins.' },
  },
  circumstance: {
    start: 'Début',
    end: 'Fin (facultatif)',
    periodPlaceholder: 'Mois et année',
    details: 'Les faits',
    detailsHint: 'En français, à la première personne. Une ou deux phrases suffisent.',
    effect: 'L’effet sur tes études',
    effectHint: 'Par exemple : « Je n’ai pas pu présenter la session de janvier. »',
    annex: 'Ta preuve',
    errors: {
      unreadable: 'Indique le mois et l’année, par exemple « mars 2026 ».',
      end_before_start: 'La fin précède le début.',
    },
  },
  annexList: 'Tes annexes',
  sendingNotice:
    'Jalon n’envoie rien à ta place. Signe ta lettre, joins ces pièces et garde une preuve datée de ton envoi.',
  editedNotice: 'Tu as modifié le texte à la main. Tes réponses ne le remplaceront pas sans ton accord.',
  placeholders: 'Il reste à compléter : {{placeholders}}.',
  tooLong: 'Ta lettre risque de dépasser deux pages. Plus courte, elle sera mieux lue.',
  body: 'Texte de la lettre',
  actions: {
    exportPdf: 'Exporter en PDF',
    editText: 'Modifier le texte',
    editAnswers: 'Mes réponses',
    copy: 'Copier',
    share: 'Partager',
    rewrite: 'Réécrire',
  },
  copied: 'Lettre copiée.',
  rewrite: {
    title: 'Remplacer ton texte ?',
    message:
      'La lettre sera réécrite à partir de tes réponses et de ton parcours. Tes modifications à la main seront perdues.',
    confirm: 'Réécrire la lettre',
    cancel: 'Garder mon texte',
  },
  remove: {
    action: 'Supprimer la lettre',
    title: 'Supprimer cette lettre ?',
    message: 'Elle disparaîtra de tous tes appareils.',
  },
};
