export const auth = {
  onboarding: {
    milestone: {
      title: 'Seras-tu finançable l’an prochain ?',
      message:
        'Encode ton parcours en une minute. Jalon te dit où tu en es, article du décret à l’appui, et te prévient avant chaque échéance.',
    },
    study: {
      title: 'Étudie ce qui compte',
      message:
        'Repère les cours qui décident de ta balise, simule tes résultats et avance, session après session.',
    },
    decree: {
      title: 'Jalon n’est pas officiel',
      message:
        'L’app est indépendante, gratuite et sans publicité. Son verdict est une estimation : seul ton établissement décide de ta finançabilité.',
    },
    accept: 'J’ai compris',
  },
  email: {
    title: 'Connecte-toi',
    message:
      'Un code par e-mail, pas de mot de passe. Si c’est ta première fois, ton compte se crée tout seul.',
    label: 'Adresse e-mail',
    placeholder: 'prenom@exemple.be',
    submit: 'Recevoir mon code',
    hasCode: 'J’ai déjà un code',
    expired:
      'Ta connexion a expiré. Tes données sont toujours sur ce téléphone : reconnecte-toi pour les retrouver.',
    deleted: 'Ton compte et toutes ses données ont été supprimés.',
  },
  code: {
    title: 'Entre ton code',
    message:
      'Un code à 6 chiffres a été envoyé à {{email}}. Il est valable 10 minutes. Pense à regarder dans tes indésirables.',
    label: 'Code à 6 chiffres',
    submit: 'Me connecter',
    paste: 'Coller le code',
    pasteFailed: 'Impossible de lire le presse-papiers. Tape le code.',
    resend: 'Renvoyer un code',
    resendIn: 'Nouveau code possible dans {{delay}}',
    resent: 'Un nouveau code est parti.',
  },
  retry: 'Réessayer',
  failures: {
    invalidEmail: 'Cette adresse n’est pas valide. Écris-la comme prenom@exemple.be.',
    wrongCode: 'Ce code est faux ou a expiré. Vérifie-le, ou demandes-en un nouveau.',
    unreachable: 'Le serveur ne répond pas. Vérifie ta connexion, puis réessaie.',
    storage:
      'Ton téléphone n’a pas pu enregistrer la connexion. Libère de l’espace, puis demande un nouveau code.',
    rateLimited: 'Trop de demandes. Réessaie dans {{delay}}.',
  },
  delay: { seconds: '{{count}} s', minutes: '{{count}} min', hours: '{{count}} h' },
};
