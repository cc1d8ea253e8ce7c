export const deadlines = {
  title: 'Échéances',
  facultyWarning:
    'Ce sont les dates limites légales. Ta faculté peut clôturer plus tôt : vérifie son calendrier.',
  applicable: 'Pour toi',
  others: 'Pour d’autres situations',
  empty: 'Aucune échéance publiée',
  today: 'C’est aujourd’hui',
  inDays_one: 'C’est demain',
  inDays_other: 'Encore {{count}} jours',
  audience: {
    all: 'Pour tout le monde',
    first_year: 'Tant que le bloc 1 n’est pas acquis',
    not_enrolled: 'Sans inscription cette année',
  },
  dismiss: 'Masquer le rappel : {{title}}',
  invitation: {
    title: 'Ne rate aucune date',
    message: 'Jalon peut te prévenir avant chaque échéance et chaque examen.',
    accept: 'Activer les rappels',
    decline: 'Plus tard',
  },
  permission: {
    title: 'Les notifications sont désactivées',
    message: 'Tes rappels s’affichent sur l’accueil, quand tu ouvres Jalon.',
    openSettings: 'Ouvrir les réglages',
  },
  exactAlarms: {
    title: 'Des alertes à l’heure',
    message:
      'Android peut retarder l’alerte de fin de cycle de plusieurs minutes. Pour l’éviter, autorise Jalon dans « Alarmes et rappels ».',
    dismiss: 'Masquer',
  },
  reminders: {
    title: 'Rappels',
    deadlines: { title: 'Échéances', subtitle: '14, 7 et 2 jours avant' },
    exams: { title: 'Examens', subtitle: 'Une semaine avant, puis la veille' },
    atRisk: { title: 'Statut à risque', subtitle: 'Le lundi soir, tant qu’il dure' },
    studyTime: { title: 'Moment d’étude', subtitle: 'Chaque jour, à l’heure de ton choix' },
    studyMinute: 'Heure du rappel',
    footnote:
      'Les rappels sont programmés sur ce téléphone. Ouvre Jalon de temps en temps pour qu’ils se prolongent.',
  },
  notifications: {
    deadlineBody: 'Échéance le {{date}}.',
    examBody: 'Examen le {{date}}.',
    atRiskTitle: 'Ta finançabilité est à risque',
    studyTitle: 'C’est ton moment d’étude',
    studyBody: 'Lance une session, même courte.',
  },
};
