import { toPlainDate } from '@/domain/calendar/plainDate';
import { getCurrentStartYear } from '@/domain/eligibility';
import { toContent } from '@/domain/rules/sections';

import { FIRST_RULE_SET } from '../../../dev/memoryServer/state';
import { createYears } from '../../fixtures/paths';
import { CHANGE_NOTE, editBlockOneMilestone } from '../../fixtures/rules';
import { createProfile, toTypedEntities } from '../../support/factories';

/**
 * Two enrolments, after which block 1 is due. The server's worker reads the real clock, so the path ends in
 * the real academic year and its verdict is the same on any date.
 */
export function createStudentRecords(blockOneCredits, lastYearFields = {}) {
  const lastStartYear = getCurrentStartYear(toPlainDate(Date.now()), FIRST_RULE_SET);
  const year = createYears([20, { creditsEarned: blockOneCredits - 20, ...lastYearFields }], {
    lastStartYear,
  });
  return toTypedEntities({ profile: [createProfile()], year });
}

export async function publishBlockOneMilestone(maintainer, fields, changeNote = CHANGE_NOTE) {
  const active = await maintainer.request('/rulesets/active');
  const content = { ...toContent(active), milestones: editBlockOneMilestone(fields, active) };
  await maintainer.request('/rulesets', { baseVersion: active.version, content, changeNote });
}

export async function listStoredVerdicts(account) {
  const { changes } = await account.request('/sync?since=0');
  return changes.filter(({ type }) => type === 'verdict').map(({ data }) => data);
}
