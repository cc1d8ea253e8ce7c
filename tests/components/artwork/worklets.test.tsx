import { isWorkletFunction } from 'react-native-worklets';

import { BOOK_DRAWING } from '@/components/artwork/book/bookDrawing';
import { createCubeDrawing } from '@/components/artwork/cube/cubeDrawing';
import { CUBE_STYLES } from '@/components/artwork/cube/cubeStyles';
import { CUP_STYLES } from '@/components/artwork/cup/cupStyles';
import { createLevelDrawing, createSurfaceDrawing } from '@/components/artwork/cup/drinkDrawing';
import { PLANT_DRAWING } from '@/components/artwork/tomato/plantDrawing';

/** Rebuilds a worklet from its serialised source and closure, as the UI runtime does. */
function copyToIsolatedScope(value) {
  if (typeof value !== 'function') return value;
  if (!isWorkletFunction(value)) throw new Error(`captured function (${value.name}) is not a worklet`);
  const entries = Object.entries(value.__closure).map(([name, captured]) => [
    name,
    copyToIsolatedScope(captured),
  ]);
  return new Function(`return ${value.__initData.code}`)().bind({ __closure: Object.fromEntries(entries) });
}

// Jest and the browser call any function from a worklet; a phone crashes on one that lacks the directive.
test.each(
  Object.entries({
    cube: createCubeDrawing(CUBE_STYLES.galaxy),
    surface: createSurfaceDrawing('tea', CUP_STYLES.classic.shape),
    level: createLevelDrawing('coffee', 88, 160),
    book: BOOK_DRAWING,
    plant: PLANT_DRAWING,
  }),
)('the %s drawing gives the same frames from its serialised worklet', (_, { computeFrame }) => {
  const progressValues = [0, 0.33, 0.7, 1];
  expect(progressValues.map(copyToIsolatedScope(computeFrame))).toEqual(progressValues.map(computeFrame));
});
