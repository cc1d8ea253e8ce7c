import { getCurrentPhase, type RunningSession } from './runningSession';

// Neighbours differ in kind (eyes, movement, drink, breathing), since a session walks the list in order.
export const REST_TIP_CODES = [
  'distantGaze',
  'stretch',
  'water',
  'boxBreathing',
  'window',
  'stairs',
  'palming',
  'snack',
  'shoulders',
  'tidy',
  'walk',
  'doodle',
  'wrists',
  'hotDrink',
  'lieDown',
  'chat',
  'squats',
  'coldWater',
  'listen',
  'dishes',
  'neck',
  'daylight',
  'dance',
  'jaw',
] as const;

type RestTipCode = (typeof REST_TIP_CODES)[number];

/** Stable for one break, also across a relaunch, and different for each break of a session. */
export function getRestTipCode(session: RunningSession): RestTipCode {
  const index =
    (Math.floor(session.startedAt / 1000) + getCurrentPhase(session).cycleIndex) % REST_TIP_CODES.length;
  return REST_TIP_CODES[index] ?? REST_TIP_CODES[0];
}
