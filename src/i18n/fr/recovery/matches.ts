export const exemptions = {
  title: 'Dérogations et recours',
  detailTitle: 'Ta piste',
  intro: 'Aucune de ces pistes n’est acquise d’avance. Chacune indique qui décide et quoi fournir.',
  groups: { yes: 'Pour ta situation', unknown: 'À vérifier', no: 'Pas pour toi en ce moment' },
  decidedBy: 'Qui décide',
  until: 'Jusqu’au {{date}}',
  closed: 'Délai passé depuis le {{date}}',
  deadlineHint: 'Ta faculté peut clôturer plus tôt : vérifie son calendrier.',
  evidence: 'À rassembler',
  trackRefusal: 'Suivre mon délai',
  resumeLetter: 'Reprendre ma lettre',
  writeLetter: 'Écrire la lettre',
};

export const aid = {
  title: 'Aides financières',
  detailTitle: 'Ton aide',
  groups: { yes: 'Tu y as peut-être droit', unknown: 'À vérifier', no: 'Probablement pas pour toi' },
  possibleCount_one: 'aide possible sur {{totalCount}}',
  possibleCount_other: 'aides possibles sur {{totalCount}}',
  totalCount_one: 'aide à passer en revue',
  totalCount_other: 'aides à passer en revue',
  progress: 'Réponses données : {{answeredCount}} sur {{totalCount}}',
  answer: 'Affiner avec quelques questions',
  editAnswers: 'Modifier mes réponses',
  notice: 'C’est l’organisme qui accorde l’aide qui décide. Les montants changent : vérifie-les à la source.',
  deadline: 'Délai',
  noDeadline: 'Jalon ne connaît pas de date limite. Vérifie-la à la source.',
  questionsTitle: 'Ta situation',
  privacy: 'Tes réponses restent sur ce téléphone. Sans réponse, une aide reste affichée.',
  unknownAnswer: 'Je ne sais pas',
  showResults_one: 'Voir {{count}} aide possible',
  showResults_other: 'Voir les {{count}} aides possibles',
};

export const matches = {
  why: 'Pourquoi ce résultat',
  noCondition: 'Sans condition particulière',
  answers: { yes: 'Condition remplie', unknown: 'À vérifier', no: 'Condition non remplie' },
  sources: 'Sources',
  pathUnknown: '{{statement}} (à confirmer dans ton parcours)',
  pathFacts: {
    status_eligible: { yes: 'Tu es finançable', no: 'Ton verdict n’est pas « finançable »' },
    status_at_risk: { yes: 'Ta finançabilité est à risque', no: 'Ton verdict n’est pas « à risque »' },
    status_not_eligible: { yes: 'Tu n’es plus finançable', no: 'Tu n’as pas perdu ta finançabilité' },
    reason_jury_decision: {
      yes: 'Tu remplis les conditions de l’exception',
      no: 'Tu ne remplis pas les conditions de l’exception',
    },
    reason_milestone_missed: {
      yes: 'Tu as manqué une balise',
      no: 'Ton verdict ne tient pas à une balise manquée',
    },
    block_one_at_risk: {
      yes: 'Ta balise du bloc 1 se joue cette année',
      no: 'Ta balise du bloc 1 n’est pas en jeu aux examens',
    },
    reorientation_helps: {
      yes: 'Dans un nouveau cursus, tu serais finançable',
      no: 'Un nouveau cursus ne changerait pas ton verdict en ta faveur',
    },
    first_year: { yes: 'Tu n’as pas encore tout le bloc 1', no: 'Tu n’es pas en bloc 1' },
    enrolled: {
      yes: 'Tu as une inscription cette année',
      no: 'Ton parcours n’indique pas d’inscription cette année',
    },
    minimum_annual_credits: {
      yes: 'Ton PAE compte au moins {{credits}} crédits',
      no: 'Ton PAE compte moins de {{credits}} crédits',
    },
  },
};
