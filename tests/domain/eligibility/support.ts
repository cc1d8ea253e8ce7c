import { computeVerdict } from '@/domain/eligibility';

import ruleSet from '../../../server/rulesets/2026-2027.json';
import { createProfile } from '../../support/factories';

export { ruleSet };

export const MASTER = { cycle: 'master', programmeCredits: 120, programme: 'Master en droit' };

export function createInput(years, { profile = {}, ...fields } = {}) {
  return {
    currentDate: '2027-01-10',
    years,
    subjects: [],
    profile: createProfile(profile),
    nextProgramme: null,
    ...fields,
  };
}

export function computeFor(years, { rules = ruleSet, ...fields } = {}) {
  return computeVerdict(createInput(years, fields), rules);
}

/** A copy of the rule set in which the entry `code` of `section` has other `fields`. */
export function editRule(section, code, fields) {
  return {
    ...ruleSet,
    [section]: ruleSet[section].map((entry) => (entry.code === code ? { ...entry, ...fields } : entry)),
  };
}
