export const settings = {
  title: 'Réglages',
  role: { student: 'Ton compte', maintainer: 'Ton compte · gestion des règles' },
  groups: {
    maintainer: 'Équipe Jalon',
    studies: 'Tes études',
    display: 'Affichage',
    help: 'Aide',
    account: 'Compte et données',
  },
  rows: {
    rulesAdmin: 'Gestion des règles',
    reportsInbox: 'Signalements reçus',
    reminders: 'Rappels',
    weeklyTarget: 'Objectif de la semaine',
    weeklyTargetValue: '{{hours}} h',
    eligibilityQuestions: 'Ta situation',
    eligibilityQuestionsHint: 'Nationalité et examens d’entrée',
    report: 'Signaler une erreur',
    reportHint: 'Ou poser une question',
    myReports: 'Mes signalements',
    export: 'Exporter mes données',
    exportHint: 'Un fichier JSON, à garder où tu veux',
    signOut: 'Me déconnecter',
    deleteAccount: 'Supprimer mon compte',
  },
  language: {
    title: 'Langue',
    label: 'Pour l’app et les e-mails',
    fr: 'Français',
    en: 'English',
    system: 'Système',
  },
  theme: { title: 'Thème', label: 'Sur ce téléphone', dark: 'Sombre', light: 'Clair', system: 'Système' },
  sync: {
    title: 'Synchronisation',
    now: 'Synchroniser maintenant',
    lastSyncedAt: 'Dernière synchronisation : {{date}}',
    pending_one: '{{count}} modification à envoyer',
    pending_other: '{{count}} modifications à envoyer',
    nothingPending: 'Rien à envoyer',
    state: {
      saved: {
        title: 'Tout est enregistré',
        message:
          'Tes données sont sur ce téléphone et dans ton compte. Tu les retrouves sur tous tes appareils.',
      },
      savedExceptFlagged: {
        title: 'Synchronisation terminée',
        message: 'Tout est dans ton compte, sauf peut-être ce qui reste à vérifier ci-dessous.',
      },
      waiting: {
        title: 'Envoi en attente',
        message:
          'Tes modifications sont enregistrées sur ce téléphone et partent vers ton compte dans un instant.',
      },
      offline: {
        title: 'Hors ligne',
        message:
          'Continue normalement : tout est enregistré sur ce téléphone et partira au retour du réseau.',
      },
      server: {
        title: 'Le serveur ne répond pas',
        message: 'Tout est enregistré sur ce téléphone. Jalon réessaie tout seul.',
      },
      recordLimit: {
        title: 'Ton compte est plein',
        message:
          'Il a atteint son nombre maximal d’éléments. Les nouveaux restent sur ce téléphone, mais tes modifications et suppressions partent toujours. Préviens-nous depuis les réglages.',
      },
      device: {
        title: 'Stockage indisponible',
        message:
          'Jalon n’arrive pas à écrire sur ce téléphone. Libère de l’espace, puis synchronise à nouveau.',
      },
    },
  },
  flagged: {
    count_one: '{{count}} élément à vérifier',
    count_other: '{{count}} éléments à vérifier',
    hint: 'Il manque peut-être quelque chose à tes données',
    emptyTitle: 'Rien à vérifier',
    emptyMessage:
      'Si une modification ne peut pas rejoindre ton compte, tu la retrouves ici avec son contenu.',
    explanation: {
      forbidden: 'Le serveur a refusé cette modification. Tu peux la renvoyer.',
      invalid:
        'Une valeur a été refusée, donc cette modification n’est pas dans ton compte. Encode-la à nouveau.',
      parent_deleted:
        'L’année ou le cours qui contenait cet élément a été supprimé. Encode-le ailleurs si tu en as encore besoin.',
      deletionRefused: 'Le serveur a refusé cette suppression.',
      corrupt:
        'Cet élément était illisible sur ce téléphone. Si ton compte en a une copie, elle revient à la prochaine synchronisation. Sinon, encode-le à nouveau.',
      restored:
        'Cet élément était illisible sur ce téléphone. Voici la copie de ton compte : vérifie qu’elle est à jour.',
    },
    resend: 'Renvoyer',
    copy: 'Copier',
    copied: 'Contenu copié',
    dismiss: 'C’est réglé',
    dismissTitle: 'Retirer de la liste ?',
    dismissMessage: 'Le contenu de cette modification sera effacé de ce téléphone.',
    dismissConfirm: 'Retirer',
  },
  unreadable: {
    title: 'Données perdues sur ce téléphone',
    unsentReports:
      'Tes signalements en attente étaient illisibles et ne sont pas partis. Écris-les à nouveau.',
    runningSession: 'Ta session en cours était illisible : elle s’est arrêtée sans être enregistrée.',
    ruleDraft: 'Ton brouillon des règles était illisible. Les règles publiées n’ont pas changé.',
    other:
      'Un réglage ou un brouillon était illisible et a été remis à zéro. Vérifie tes rappels et tes réponses sur les aides.',
    dismiss: 'Compris',
  },
  recordType: {
    profile: 'Ton profil',
    year: 'Année',
    subject: 'Cours',
    todo: 'Tâche',
    simulation: 'Simulation',
    session: 'Session d’étude',
    unlock: 'Style débloqué',
    letter: 'Lettre',
    refusal: 'Refus',
    verdict: 'Verdict',
  },
  content: {
    yearCredits_one: '{{count}} crédit acquis sur {{enrolled}}',
    yearCredits_other: '{{count}} crédits acquis sur {{enrolled}}',
    subjectStatus: {
      planned_one: '{{count}} crédit à passer',
      planned_other: '{{count}} crédits à passer',
      passed_one: '{{count}} crédit réussi',
      passed_other: '{{count}} crédits réussis',
      failed_one: '{{count}} crédit raté',
      failed_other: '{{count}} crédits ratés',
      validated_one: '{{count}} crédit validé',
      validated_other: '{{count}} crédits validés',
    },
    examDate: 'Examen le {{date}}',
    decisionDate: 'Décision du {{date}}',
    weeklyTarget: 'Objectif de {{hours}} h par semaine',
  },
  update: {
    title: 'Mets Jalon à jour',
    message:
      'De nouvelles règles demandent une version plus récente de l’app. D’ici là, ton verdict suit les anciennes.',
  },
  signOut: {
    title: 'Te déconnecter ?',
    message:
      'Ton parcours, tes cours et tes sessions restent dans ton compte. Tout sera effacé de ce téléphone, rappels compris.',
    confirm: 'Oui, me déconnecter',
    unsentTitle_one: '{{count}} modification n’est pas envoyée',
    unsentTitle_other: '{{count}} modifications ne sont pas envoyées',
    unsentMessage_one:
      'Elle n’existe que sur ce téléphone. Si tu te déconnectes maintenant, elle sera perdue.',
    unsentMessage_other:
      'Elles n’existent que sur ce téléphone. Si tu te déconnectes maintenant, elles seront perdues.',
    unsentConfirm: 'Effacer et quitter',
  },
  deleteAccount: {
    title: 'Supprimer ton compte ?',
    message:
      'Tout ce qui est lié à {{email}} sera effacé du serveur et de tes appareils : parcours, cours, sessions, lettres et signalements. C’est définitif. Exporte d’abord tes données si tu veux les garder.',
    confirm: 'Supprimer définitivement',
    failure: 'Le serveur n’a pas confirmé la suppression. Vérifie ta connexion, puis réessaie.',
  },
  export: {
    partial:
      'Serveur injoignable : le fichier contient les données de ce téléphone, sans tes signalements envoyés.',
    failure: 'L’export a échoué. Vérifie l’espace libre sur ton téléphone, puis réessaie.',
  },
  gate: {
    downloading: {
      title: 'On prépare ton espace',
      message: 'Tes données et les règles en vigueur arrivent.',
    },
    offline: {
      title: 'Pas de connexion',
      message:
        'Jalon a besoin d’Internet pour récupérer tes données et les règles. Ensuite, tout marche hors ligne.',
    },
    unreachable: {
      title: 'Le serveur ne répond pas',
      message: 'Tes données n’ont pas pu être récupérées. Elles restent dans ton compte.',
    },
    storage: {
      title: 'Stockage indisponible',
      message: 'Jalon n’arrive pas à lire ou à écrire sur ce téléphone. Libère de l’espace, puis réessaie.',
    },
    updateRequired: {
      title: 'Mets Jalon à jour',
      message: 'Cette version est trop ancienne pour continuer. Installe la dernière depuis ton store.',
    },
    signOutMessage:
      'Les données de ce téléphone seront effacées, y compris les modifications pas encore envoyées. Ton compte reste intact.',
  },
  about: {
    title: 'À propos de Jalon',
    tagline: 'Sache où tu en es avec ta finançabilité, tant qu’il est temps d’agir.',
    unofficialTitle: 'Indépendant et non officiel',
    unofficial:
      'Jalon n’est lié ni à la Fédération Wallonie-Bruxelles ni à un établissement. Son verdict est une estimation : seul ton établissement décide de ta finançabilité.',
    promises: 'Nos engagements',
    free: 'Gratuit pour toujours',
    freeHint:
      'Le verdict et son explication, les balises, le suivi des crédits, les aides, les dérogations et recours, le dossier PDF',
    noAdvertising: 'Aucune publicité',
    noAdvertisingHint: 'Et aucun traceur ni outil de mesure d’audience',
    stored: 'Ce qui est enregistré',
    inAccount: 'Dans ton compte',
    inAccountHint:
      'Ton adresse e-mail, ton parcours, ta situation, tes cours et tâches, tes sessions, simulations, verdicts, lettres, refus et signalements',
    onDevice: 'Seulement sur ce téléphone',
    onDeviceHint: 'Tes réponses sur les aides, tes rappels, tes brouillons, le thème et la session en cours',
    control: 'Tu gardes la main',
    controlHint: 'Exporte tes données ou supprime ton compte à tout moment, dans les réglages',
    sources: 'Sources',
    ruleSet: 'Règles {{academicYear}}, version {{version}} du {{date}}',
  },
};
