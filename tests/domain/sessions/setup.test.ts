import { createSessionPlan, DEFAULT_SETUP, getSetupRhythm, selectPreset } from '@/domain/sessions/setup';

test.each([
  ['classic', 25, 5, 4],
  ['long', 50, 10, 2],
  ['deep', 90, 20, 2],
  ['custom', 40, 8, 4],
])('preset %s gives %d/%d for %d cycles', (presetCode, workMin, breakMin, cycles) => {
  expect(getSetupRhythm(selectPreset(DEFAULT_SETUP, presetCode))).toEqual({
    mode: 'pomodoro',
    workMin,
    breakMin,
    cycles,
  });
});

test('a single block has one cycle and no break', () => {
  expect(getSetupRhythm({ ...DEFAULT_SETUP, mode: 'single', blockMin: 120 })).toEqual({
    mode: 'single',
    workMin: 120,
    breakMin: 0,
    cycles: 1,
  });
});

test.each([
  ['cube', 'ocean'],
  ['tea', 'glass'],
  ['coffee', 'glass'],
  ['book', null],
  ['tomato', null],
])('theme %s takes styleCode %s', (theme, expected) => {
  const setup = { ...DEFAULT_SETUP, theme, styleCodes: { cube_style: 'ocean', cup: 'glass' } };
  expect(createSessionPlan(setup, undefined, []).styleCode).toBe(expected);
});

test('a remembered subject that no longer exists is not in the plan', () => {
  expect(createSessionPlan({ ...DEFAULT_SETUP, subjectId: 'deleted' }, undefined, []).subjectId).toBeNull();
});
