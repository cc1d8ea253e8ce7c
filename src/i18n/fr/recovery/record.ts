export const record = {
  title: 'Mon dossier en PDF',
  heading: 'Un document à remettre au secrétariat',
  summary_one: '{{count}} année, tes cours, ton verdict, son décompte et ses sources, en A4.',
  summary_other: '{{count}} années, tes cours, ton verdict, son décompte et ses sources, en A4.',
  incomplete: 'Ton parcours est incomplet : le dossier le dira, et ne contiendra pas de décompte.',
  empty: {
    title: 'Ton dossier part de ton parcours',
    message: 'Ajoute tes années pour obtenir un document à remettre au secrétariat.',
  },
  name: 'Prénom et nom',
  studentNumber: 'Matricule',
  identityHint: 'Facultatif. Ces deux champs restent sur ce téléphone.',
  language: 'Langue du document',
  languages: { fr: 'Français', en: 'English' },
  export: 'Exporter en PDF',
};

export const document = {
  title: 'Relevé de parcours et de finançabilité',
  fileName: 'Dossier Jalon {{date}}.pdf',
  issuedOn: 'Établi le {{date}}',
  studentNumber: 'Matricule {{number}}',
  disclaimer:
    'Document non officiel, établi avec Jalon, application indépendante, à partir des données saisies par l’étudiant·e. Il ne remplace pas les relevés de notes. Seul l’établissement décide de la finançabilité.',
  verdict: 'Estimation pour l’inscription {{year}}',
  programme: 'Cursus',
  enrolmentCount: 'Inscriptions comptées',
  creditsCounted: 'Crédits comptés',
  creditsOutOf: '{{credits}}, pour {{required}} requis',
  basis: 'Base légale',
  path: 'Parcours',
  columns: {
    year: 'Année',
    programme: 'Cursus',
    enrolled: 'Inscrits',
    earned: 'Acquis',
    recognised: 'Valorisés',
    cumulative: 'Cumul',
    treatment: 'Prise en compte',
    milestone: 'Balise',
    due: 'Échéance',
    counted: 'Comptés',
    missing: 'Manquants',
    subject: 'Unité d’enseignement',
    credits: 'Crédits',
    result: 'Résultat',
  },
  inProgress: 'En cours',
  gap: 'Aucune inscription déclarée',
  count: 'Décompte des inscriptions',
  milestones: 'Balises',
  dueAt: 'Fin {{year}} (inscription n° {{number}})',
  upcoming: 'Pas encore exigée',
  subjects: 'Unités d’enseignement {{year}}',
  unknownResult: 'Non renseigné',
  subjectStatus: { planned: 'À présenter', passed: 'Réussie', failed: 'Non réussie', validated: 'Validée' },
  notices: 'Points à confirmer par l’établissement',
  notice: {
    ruling_80_2026:
      'L’arrêt 80/2026 de la Cour constitutionnelle et les règles transitoires peuvent modifier ce résultat.',
    promo_sociale: 'L’année en promotion sociale n’est pas comptée ; c’est une interprétation du décret.',
    abroad:
      'L’année hors Fédération est comptée comme une inscription dans un autre cursus ; c’est une interprétation du décret.',
    two_cycles:
      'L’année suivie dans deux cycles est comptée dans chacun ; le résultat le moins favorable est retenu.',
    short_annual_programme:
      'Le résultat tient compte de la suppression du minimum de crédits du programme annuel.',
    decisive_extra_enrolment:
      'Le résultat suppose que l’inscription supplémentaire reporte aussi les balises intermédiaires.',
    combined_late_reorientation:
      'Le décret ne précise pas comment la réorientation tardive se combine avec le reste de ce parcours.',
    final_balance: 'Le faible solde de crédits du cycle peut maintenir la finançabilité.',
    gap_year: 'Les années sans inscription déclarée ne sont pas comptées, sous réserve de preuve.',
    nationality_assumed: 'Le résultat suppose une nationalité de l’Union européenne ou un statut assimilé.',
    nationality_non_eu: 'Un statut assimilé modifierait ce résultat.',
    agregation_ending:
      'L’agrégation disparaît au profit du master en enseignement section 5 : une nouvelle inscription pourrait ne plus être possible.',
    entrance_exam_other_programme:
      'Des échecs à un concours ferment l’accès finançable à un cursus ; ce résultat vaut pour un autre cursus.',
    veterinary_extension: 'Le résultat suppose l’inscription supplémentaire prévue en sciences vétérinaires.',
  },
  sources: 'Sources',
};
