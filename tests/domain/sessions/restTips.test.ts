import { getRestTipCode, REST_TIP_CODES } from '@/domain/sessions/restTips';

import { MINUTE, replaySession } from './fixtures';

test('there are at least 20 distinct rest tips', () => {
  expect(new Set(REST_TIP_CODES).size).toBeGreaterThanOrEqual(20);
});

test('each break of a session has a different tip', () => {
  const codes = [0, 1, 2, 3, 4, 5, 6].map((cycleIndex) =>
    getRestTipCode(replaySession({ cycles: 8 }, [[(26 + 30 * cycleIndex) * MINUTE, 'tick']])),
  );
  expect(new Set(codes).size).toBe(7);
});
