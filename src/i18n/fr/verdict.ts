export const verdict = {
  status: {
    eligible: 'Finançable',
    at_risk: 'À risque',
    not_eligible: 'Non finançable',
    incomplete: 'Incomplet',
  },
  disclaimer: 'Non officiel : ton établissement décide.',
  shortRuleVersion: 'Règles v{{version}}.',
  ruleVersion: 'Règles {{academicYear}}, v{{version}}.',
  scope: {
    total_one: '{{count}} crédit',
    total_other: '{{count}} crédits',
    block_1_one: '{{count}} crédit du bloc 1',
    block_1_other: '{{count}} crédits du bloc 1',
    bridging_one: '{{count}} crédit de passerelle',
    bridging_other: '{{count}} crédits de passerelle',
  },
  unit: {
    total_one: 'crédit du cursus',
    total_other: 'crédits du cursus',
    block_1_one: 'crédit du bloc 1',
    block_1_other: 'crédits du bloc 1',
    bridging_one: 'crédit de passerelle',
    bridging_other: 'crédits de passerelle',
  },
  milestone: {
    firstUnit: 'Une UE du bloc 1',
    final: 'Diplôme ({{count}} crédits)',
  },
  reason: {
    missing_fields: 'Le parcours est incomplet.',
    duplicate_year: 'Une année figure deux fois dans le parcours.',
    nationality: 'La condition de nationalité n’est pas remplie.',
    entrance_exam_limit: 'Le nombre maximal d’échecs au concours de ce cursus est atteint.',
    degree_limit: 'Le nombre maximal de diplômes récents de ce niveau est atteint.',
    programme_completed: 'Le cursus est terminé : ses années ne comptent plus.',
    no_counted_enrolment: 'Aucune inscription ne compte dans ce cycle.',
    milestone_met: 'La balise est atteinte.',
    no_milestone_due: 'Aucune balise n’est encore exigée.',
    annual_programme_passed: 'Le dernier programme annuel est entièrement réussi.',
    exams_remaining: 'La balise n’est pas encore atteinte, et les examens restants peuvent suffire.',
    jury_decision: 'La balise du bloc 1 est manquée de peu : le jury peut accorder une exception.',
    milestone_missed: 'La balise n’est pas atteinte.',
  },
  need: {
    including: '{{total}} (dont {{share}})',
    firstUnit: 'une UE du bloc 1',
    noYear: 'Indique tes années d’études pour savoir si tu restes finançable.',
    missing_fields: 'Complète ton parcours pour obtenir ton verdict.',
    duplicate_year: 'Une année figure deux fois dans ton parcours. Choisis celle à garder.',
    nationality:
      'Vérifie avec ton établissement si tu peux obtenir le statut assimilé : sans lui, tu n’es pas finançable en {{targetYear}}.',
    entrance_exam_limit:
      'Un autre cursus ou une dérogation reste possible en {{targetYear}} : tes échecs au concours ne valent que pour celui-ci.',
    degree_limit:
      'Tu peux demander une dérogation pour {{targetYear}} : tes diplômes récents de ce niveau atteignent la limite.',
    programme_completed:
      'Tu as terminé ce cursus : ses années ne compteront pas si tu poursuis en {{targetYear}}.',
    nothing: 'Il ne te manque rien pour t’inscrire en {{targetYear}}.',
    completedWithOtherEnrolments:
      'Tu as terminé ce cursus : ses années ne compteront pas en {{targetYear}}. Tes autres inscriptions, elles, compteraient pour un nouveau cursus du même cycle.',
    next: 'Pour rester finançable ensuite, il te faut encore {{credits}} d’ici la fin de {{year}}.',
    annualAgain:
      'Tu as réussi tout ton programme annuel. En {{targetYear}}, réussis encore {{credits}}, ou à nouveau tout ton programme.',
    exams: 'Il te manque {{credits}}, à réussir d’ici la fin de {{year}}.',
    wholeProgramme:
      'La balise est hors de portée, mais réussir tout ton programme {{year}} suffit : encore {{credits}}.',
    jury: 'Ton jury doit examiner ton cas et peut t’autoriser à continuer en {{targetYear}}. Il te manque {{credits}}.',
    juryAfterExams:
      'Si tu réussis tes examens restants, ton jury devra examiner ton cas et pourra t’autoriser à continuer en {{targetYear}}, malgré un bloc 1 incomplet.',
    missed: 'Tu peux demander une dérogation pour {{targetYear}} : il te manque {{credits}}.',
    missedAgregation:
      'Demande vite à ton établissement comment terminer : il te manque {{credits}}, et l’agrégation, qui disparaît, n’est financée qu’une fois.',
    missedAfterExams:
      'Prépare une demande de dérogation pour {{targetYear}} : il te manque {{credits}}, et tes examens restants ne suffiront pas.',
    missedAfterChange:
      'Tu peux demander une dérogation pour {{targetYear}} : dans un nouveau cursus, il te manquerait {{credits}}.',
  },
  year: {
    counted: 'Compte comme inscription n° {{number}}',
    excluded: {
      return5y: 'Ne compte pas : elle précède une longue interruption',
      covid_neutral: 'Ne compte pas : année neutralisée (COVID)',
      promo_sociale: 'Ne compte pas : promotion sociale',
      prior_degree: 'Ne compte pas : elle a mené à un diplôme',
      recognised_in_degree: 'Ne compte pas : ses crédits ont servi à un diplôme',
      other_cycle: 'Ne compte pas ici : autre cycle',
      other: 'Ne compte pas, vu ta situation cette année-là',
    },
    open_one: '{{count}} crédit encore en jeu',
    open_other: '{{count}} crédits encore en jeu',
  },
  extra: {
    half: 'Une demi-inscription de plus',
    whole_one: '{{count, number}} inscription de plus',
    whole_other: '{{count, number}} inscriptions de plus',
    entry: '{{amount}} : {{cause}} ({{year}})',
    cause: {
      reorientation: 'réorientation',
      allegement: 'allègement',
      veterinary_extension: 'sciences vétérinaires',
      cc80_2026: 'arrêt 80/2026',
      other: 'situation particulière',
    },
  },
  notice: {
    ruling_80_2026: {
      title: 'Arrêt 80/2026 et règles transitoires',
      text: 'Cet arrêt, que nous n’avons pas pu lire, et les règles transitoires de {{transitionalYear}} peuvent changer le résultat. À demander : « S’appliquent-ils à mon parcours ? »',
    },
    promo_sociale: {
      title: 'Année en promotion sociale',
      text: 'Jalon ne la compte pas, mais c’est notre lecture du décret. À demander : « Cette année compte-t-elle parmi mes inscriptions ? »',
    },
    abroad: {
      title: 'Année hors Fédération',
      text: 'Jalon la traite comme une inscription dans un autre cursus, mais c’est notre lecture du décret. À demander : « Comment cette année est-elle comptée ? »',
    },
    two_cycles: {
      title: 'Deux cycles la même année',
      text: 'Jalon compte cette année dans chaque cycle et retient le résultat le moins favorable. À demander : « Compte-t-elle en bachelier et en master ? »',
    },
    short_annual_programme: {
      title: 'Programme annuel de moins de {{formerMinCredits}} crédits',
      text: 'Certaines copies du décret affichent encore ce minimum, qui a été supprimé. Si on te l’oppose, cite le texte ci-dessous et demande : « Appliquez-vous cette suppression ? »',
    },
    decisive_extra_enrolment: {
      title: 'Ton inscription supplémentaire est décisive',
      text: 'Qu’elle reporte aussi les balises intermédiaires est la lecture habituelle, pas le texte du décret. À demander : « Ma balise est-elle bien reportée ? »',
    },
    combined_late_reorientation: {
      title: 'Réorientation tardive',
      text: 'Le décret ne dit pas comment elle se combine avec un allègement ou des inscriptions plus nombreuses. À demander : « Quelle balise m’est appliquée, et quand ? »',
    },
    final_balance: {
      title: 'Tu es près du diplôme',
      text: 'Avec au plus {{finalBalanceCredits}} crédits restants, une autre règle peut te garder finançable. À demander : « Mon solde me permet-il de rester finançable ? »',
    },
    gap_year: {
      title: 'Année absente du parcours',
      text: 'Jalon ne la compte pas, mais elle est présumée être une inscription sauf preuve du contraire, et omettre une inscription est une fraude. À demander : « Quelle preuve dois-je fournir ? »',
    },
    nationality_assumed: {
      title: 'Nationalité non précisée',
      text: 'Ce verdict suppose une nationalité de l’Union européenne ou un statut assimilé. Dans le doute, demande : « Ai-je le statut assimilé ? »',
    },
    nationality_non_eu: {
      title: 'Le statut assimilé',
      text: 'Séjour de longue durée, asile, travail, CPAS, parent ou partenaire européen, admission sur épreuve en école des arts : plusieurs voies existent. À demander : « L’une d’elles s’applique-t-elle à moi ? »',
    },
    agregation_ending: {
      title: 'L’agrégation disparaît',
      text: 'Le master en enseignement section 5 la remplace : ne compte pas sur une année de plus, même avec une dérogation. À demander : « Jusqu’à quand puis-je la terminer, et sinon, que deviennent mes crédits ? »',
    },
    entrance_exam_other_programme: {
      title: 'Tes échecs au concours ferment un cursus',
      text: 'Ce verdict vaut pour un autre cursus que celui du concours. Dans celui-là, tu n’es pas finançable, même sous un autre nom. À demander : « Mes échecs concernent-ils le cursus que je vise ? »',
    },
    veterinary_extension: {
      title: 'Sciences vétérinaires',
      text: 'L’inscription supplémentaire suppose {{veterinaryCredits}} crédits dès ta première année, sans attestation d’accès. À demander : « M’est-elle bien accordée ? »',
    },
  },
  source: {
    read: 'Texte lu le {{date}}',
    secondary: 'Source secondaire, consultée le {{date}}',
    unread: 'Texte non lu',
  },
  missingField: {
    label: 'Année académique',
    institutionType: 'Type d’établissement',
    programme: 'Nom du cursus',
    cycle: 'Cycle',
    programmeCredits: 'Taille du cursus',
    creditsEnrolled: 'Crédits au programme',
    creditsEarned: 'Crédits acquis',
    bridgingCreditsRequired: 'Taille de la passerelle',
    blockOneCreditsEarned: 'Crédits du bloc 1 acquis',
    bridgingCreditsEarned: 'Crédits de passerelle acquis',
  },
  home: {
    title: 'Ta finançabilité',
    overline: 'Inscription {{year}}',
    settings: 'Réglages',
    plan: 'Mon plan',
    why: 'Pourquoi ?',
    gauge: '{{credits}}, pour {{required}} requis',
    required: '{{unit}} · {{required}} requis',
    milestone: 'Balise {{year}} · {{milestone}}',
    nextMilestone: 'Prochaine balise, {{year}} · {{milestone}}',
    juryLead: 'Ton jury peut faire une exception',
    resolveDuplicate: 'Choisir l’année à garder',
    currentYearTitle: 'Aucune inscription indiquée en {{year}}',
    currentYearMessage:
      'Si tu étudies, ajoute cette année pour savoir si tu seras finançable l’an prochain. Sinon, elle ne comptera pas, à condition de prouver que tu n’avais aucune inscription.',
    unconfirmedResults: 'Tes résultats définitifs de {{year}} manquent : ce verdict peut changer.',
    currentYearScope: 'Verdict pour l’année en cours, {{year}}',
    otherCycle: 'Ton autre cycle',
    futureYear:
      'Ce verdict suppose ton inscription {{year}} acceptée. Pour savoir si tu es finançable cette année-là, retire-la de ton parcours.',
    externalYear:
      'Ta dernière année était hors Fédération ou en promotion sociale : ce verdict suppose un nouveau cursus, sans crédits valorisés.',
    notices_one: '{{count}} point à vérifier',
    notices_other: '{{count}} points à vérifier',
    questionsHint: 'Nationalité et concours peuvent changer ton verdict',
    pathHint_one: '{{count}} année',
    pathHint_other: '{{count}} années',
    whatIf: 'Et si… ?',
    whatIfHint: 'Simule tes notes ou une réorientation',
    recovery: 'Aides et recours',
    recoveryHint: 'Refus, lettres, aides, dossier PDF',
    report: 'Signaler une erreur',
    reportHint: 'Ou poser une question sur ton verdict',
  },
  overview: {
    title: 'Ton année {{year}}',
    earned: 'acquis',
    enrolled: 'au programme',
    missing_one: 'manquant',
    missing_other: 'manquants',
    programme: '{{cycle}} · {{name}}',
    blockOne: 'Bloc 1',
    bridging: 'Passerelle',
    changed: 'Les crédits d’un autre cursus ne comptent ici que s’ils ont été valorisés.',
    bridgingIncluded: 'Pour les balises, ta passerelle s’ajoute aux crédits du master.',
    missingFor: 'Les crédits manquants sont ceux de la balise de fin {{year}}.',
  },
  why: {
    title: 'Pourquoi ce verdict ?',
    enrolments: 'Tes inscriptions',
    enrolmentCount_one: '{{count}} inscription compte dans ce cycle.',
    enrolmentCount_other: '{{count}} inscriptions comptent dans ce cycle.',
    extras: 'Tes inscriptions supplémentaires',
    extraEffect_one:
      'Le total, arrondi vers le haut, reporte tes balises d’un an, sauf celles à échéance fixe.',
    extraEffect_other:
      'Le total, arrondi vers le haut, reporte tes balises de {{count}} ans, sauf celles à échéance fixe.',
    milestones: 'Tes balises',
    milestonesHelp:
      'Une balise est un nombre de crédits à atteindre après un nombre d’inscriptions. Les dates à venir supposent que tu continues sans interruption.',
    due: 'Fin {{year}}',
    dueFixed: 'Fin {{year}}, échéance fixe',
    juryHint:
      'Avec {{blockOneCredits}} crédits du bloc 1 et {{totalCredits}} au total, ton jury peut t’accorder un an de plus, pendant lequel tu dois terminer le bloc 1. Le total n’est pas exigé si ta première année dans ce cursus s’est terminée sous {{firstYearCredits}} crédits. Ce n’est pas un droit.',
    notices: 'À vérifier auprès de ton établissement',
    editNationality: 'Préciser ma nationalité',
    sources: 'Les sources',
  },
};
