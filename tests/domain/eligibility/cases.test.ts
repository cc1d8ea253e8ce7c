import { computeVerdict } from '@/domain/eligibility';

import ruleSet from '../../../server/rulesets/2026-2027.json';
import cases from '../../fixtures/eligibilityCases.json';

test.each(cases)('computeVerdict $name', ({ input, expected }) => {
  expect(computeVerdict(input, ruleSet)).toMatchObject(expected);
});
