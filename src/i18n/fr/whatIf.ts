export const whatIf = {
  title: 'Et si… ?',
  transition: 'Aujourd’hui : {{current}}. Avec ces notes : {{projected}}.',
  prompt: 'Simule tes notes, seconde session comprise.',
  gained: '+{{credits}} par rapport à aujourd’hui',
  unchanged: 'Aucun crédit de plus pour cette balise',
  grade: 'Note : {{name}}',
  gradeInvalid: 'Écris une note de 0 à {{maxGrade}}, comme 9,5.',
  clear: 'Effacer les notes',
  cleared: 'Notes effacées',
  replaced: 'Notes remplacées',
  unlisted: {
    block_1: 'Autres cours du bloc 1',
    bridging: 'Autres cours de passerelle',
    after_block_1: 'Autres cours',
    hint_one: '{{count}} crédit non listé',
    hint_other: '{{count}} crédits non listés',
  },
  incomplete: {
    title: 'Complète d’abord ton parcours',
    message: 'Une simulation part de ton verdict d’aujourd’hui.',
    action: 'Ouvrir mon parcours',
  },
  nothingOpen: {
    title: 'Plus aucun examen à simuler',
    message:
      'D’après ton parcours, tous tes résultats sont définitifs. S’il te reste des examens, indique-le dans ton année en cours.',
  },
  minimum: {
    title: 'Le minimum à réussir',
    open: 'Minimum à réussir',
    found: 'à réussir, au minimum, pour être finançable en {{year}}',
    unlisted: 'Au moins {{credits}}',
    caution: 'C’est le strict minimum, et d’autres combinaisons peuvent convenir. Garde de la marge.',
    apply: 'Simuler ce minimum',
    eligible: 'Tu es déjà finançable en {{year}}, quels que soient tes prochains résultats.',
    unreachable:
      'Même en réussissant tout ce qui reste, tu ne serais pas finançable en {{year}}. Il existe d’autres voies.',
    showPlan: 'Voir mon plan',
  },
  simulations: {
    title: 'Tes simulations',
    save: 'Enregistrer la simulation',
    name: 'Nom de la simulation',
    defaultName: 'Simulation du {{date}}',
    replaceHint: 'Garde ce nom pour la mettre à jour, ou change-le pour en créer une autre.',
    hint: 'Une simulation ne change jamais ton vrai parcours.',
    nameMissing: 'Donne un nom à cette simulation.',
    nameTooLong: 'Le nom compte {{max}} caractères au plus.',
    saved: 'Simulation enregistrée',
    closed: 'résultats désormais définitifs',
    delete: 'Supprimer {{name}}',
    deleted: 'Simulation supprimée',
  },
  scenarios: {
    title: 'Tes options',
    open: 'Mes options',
    compare: 'Comparer mes options',
    intro: 'Ton verdict pour {{year}} et le minimum à réussir, selon ton choix.',
    deadline:
      'Un changement en cours d’année se demande jusqu’au {{date}}, parfois plus tôt selon ta faculté. Il ne compte qu’une fois acté par ton établissement.',
    toPass_one: 'crédit d’ici fin\n{{year}}',
    toPass_other: 'crédits d’ici fin\n{{year}}',
    condition: { stay: 'en l’état', regardless: 'même ainsi', lighten: 'si accordé', reorient: 'si accepté' },
    toConfirm: 'À confirmer',
    juryDecides: 'ton jury décide',
    unreachable: 'hors de portée',
    nextMilestone: 'Ensuite : {{milestone}}, fin {{year}}',
    name: { stay: 'Continuer', lighten: 'Alléger', reorient: 'Te réorienter' },
    lighten: {
      credits: 'Crédits après allègement',
      dropped: 'Tu retires : {{names}}',
      condition:
        'Tu ne peux retirer que des cours du deuxième quadrimestre, et ton programme allégé s’établit avec ton jury.',
      note: 'Sous {{count}} crédits, tes allocations familiales peuvent prendre fin.',
      allowanceTitle: 'Attention aux allocations familiales',
      allowance:
        'Sous {{count}} crédits, tes allocations familiales peuvent prendre fin. Renseigne-toi auprès de ta caisse avant de décider.',
      closedTitle: 'Alléger ton année',
      closed: {
        not_first_year:
          'L’allègement de mi-année est réservé au bloc 1. Ton établissement peut faire une exception pour un motif social ou médical grave et attesté.',
        deadline_passed:
          'La date limite est passée. Ton établissement peut faire une exception pour un motif social ou médical grave et attesté.',
        results_final:
          'Tu n’as plus d’examens en cours. Un allègement se demande à ta prochaine inscription, sur un motif attesté.',
        already_lightened: 'Ton année est déjà allégée, ou il ne reste rien à en retirer.',
      },
    },
    reorient: {
      timing: 'Quand ?',
      thisYear: 'Cette année',
      nextYear: 'En {{year}}',
      recognised: 'Crédits valorisés',
      thisYearNote:
        'Vers le bloc 1 d’un autre cursus de {{count}} crédits. Son jury doit accepter ta réorientation, et décide des crédits valorisés.',
      nextYearNote:
        'Vers un autre cursus de {{count}} crédits, si ton inscription y est acceptée. C’est son jury qui décide des crédits valorisés.',
    },
  },
};
