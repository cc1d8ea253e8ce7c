export const plan = {
  title: 'Mon plan',
  nextStep: 'Prochaine étape',
  steps: {
    complete_path: {
      title: 'Complète ton parcours',
      message: 'Sans ton parcours complet, Jalon ne peut pas te dire quelles pistes te concernent.',
      action: 'Compléter mon parcours',
    },
    compare_options: {
      title: 'Tu as encore trois options',
      message: 'Continuer, alléger ton programme ou te réorienter : compare-les d’ici le {{date}}.',
      action: 'Comparer',
    },
    pass_exams: {
      title: 'Tout se joue aux examens',
      message: 'Les crédits encore en jeu peuvent suffire. Regarde quelles UE réussir en priorité.',
      action: 'Voir quoi réussir',
    },
    ask_jury: {
      title: 'Ton jury peut t’accorder une exception',
      message:
        'Il doit examiner ton cas, mais reste libre : remets-lui tes justificatifs avant la délibération. S’il refuse, demande une dérogation. Les inscriptions ferment le {{date}}, parfois plus tôt.',
      action: 'Préparer mon dossier',
    },
    check_nationality: {
      title: 'Vérifie ton statut',
      message:
        'Ton séjour ou ta situation familiale peut t’assimiler à un étudiant européen. Pose la question à ton établissement.',
      action: 'Revoir ma réponse',
    },
    ask_about_agregation: {
      title: 'Contacte ton établissement',
      message:
        'L’agrégation disparaît : une nouvelle inscription pourrait ne plus être possible, même par dérogation. Demande comment terminer ta formation.',
      action: 'Voir à qui parler',
    },
    reorient: {
      title: 'Un autre cursus reste possible',
      message:
        'D’après ton parcours, une réorientation peut te garder finançable. Simule-la avant de demander une dérogation. Les inscriptions ferment le {{date}}, parfois plus tôt.',
      action: 'Simuler',
    },
    ask_derogation: {
      title: 'Demande une dérogation',
      message:
        'Un établissement peut t’inscrire quand même, sans y être obligé. Les inscriptions ferment le {{date}}, parfois plus tôt.',
      action: 'Préparer ma demande',
    },
    ask_late_derogation: {
      title: 'Demande une dérogation sans attendre',
      message:
        'Les inscriptions sont closes. Une inscription tardive reste possible jusqu’au {{date}}, si l’établissement accepte.',
      action: 'Préparer ma demande',
    },
    prepare_next_year: {
      title: 'Prépare la prochaine rentrée',
      message:
        'Pour la rentrée, demande une dérogation ou regarde les autres voies. Les inscriptions ferment le {{date}}, parfois plus tôt.',
      action: 'Voir mes pistes',
    },
    enrol: {
      title: 'Inscris-toi à temps',
      message:
        'D’après ton parcours, tu es finançable. Si ce n’est pas fait, demande ton inscription d’ici le {{date}}. En cas de refus, conteste vite.',
      action: 'Voir les échéances',
    },
    check_aid: {
      title: 'Vérifie tes aides',
      message: 'D’après ton parcours, tu es finançable. Si on te refuse quand même, conteste vite.',
      action: 'Voir mes aides',
    },
  },
  openRefusal: 'Voir quoi faire',
  openClosedRefusal: 'Voir mon suivi',
  procedures: 'Tes démarches',
  trouble: 'Si ça coince',
  optionCount_one: '{{count}} piste pour ta situation',
  optionCount_other: '{{count}} pistes pour ta situation',
  aidCount_one: '{{count}} aide possible',
  aidCount_other: '{{count}} aides possibles',
  letterTitle: 'Écrire ma lettre',
  letterHint: 'Guidée, pas à pas',
  draftCount_one: '{{count}} brouillon',
  draftCount_other: '{{count}} brouillons',
  recordHint: 'Parcours, crédits et articles',
  refusalTitle: 'J’ai reçu un refus',
  refusalHint: 'Ton délai et le bon recours',
  refusalCount_one: '{{count}} démarche en cours',
  refusalCount_other: '{{count}} démarches en cours',
  contactsHint: 'Une écoute et des conseils gratuits',
};

export const contacts = {
  title: 'Parler à quelqu’un',
  call: 'Appeler le {{phone}}',
  callFailed: 'Impossible de lancer l’appel. Compose le {{phone}}.',
};

export const missing = {
  title: 'Cette page n’existe plus',
  message: 'Son contenu a été supprimé, peut-être depuis un autre appareil.',
  action: 'Revenir à mon plan',
};

export const exportFailed =
  'Le document n’a pas pu être créé. Vérifie l’espace libre de ton téléphone, puis réessaie.';
