import { BOOK_DRAWING } from '@/components/artwork/book/bookDrawing';
import { createCubeDrawing } from '@/components/artwork/cube/cubeDrawing';
import { CUBE_STYLES } from '@/components/artwork/cube/cubeStyles';
import { CUP_STYLES } from '@/components/artwork/cup/cupStyles';
import { createLevelDrawing, createSurfaceDrawing } from '@/components/artwork/cup/drinkDrawing';
import { PLANT_DRAWING } from '@/components/artwork/tomato/plantDrawing';

const cube = createCubeDrawing(CUBE_STYLES.classic);
const DRAWINGS = Object.entries({
  cube,
  'cube with details': createCubeDrawing(CUBE_STYLES.galaxy),
  tea: createSurfaceDrawing('tea', CUP_STYLES.classic.shape),
  coffee: createSurfaceDrawing('coffee', CUP_STYLES.bowl.shape),
  glass: createLevelDrawing('tea', 88, 160),
  book: BOOK_DRAWING,
  plant: PLANT_DRAWING,
});

const countStickers = (progress) =>
  cube
    .computeFrame(progress)
    .slice(1, 7)
    .map(({ d }) => d.split('M').length - 1);

// The native path parser throws on a malformed number, which would crash a running session.
test.each(DRAWINGS)(
  '%s gives valid path data for every paint at any progress',
  (_, { paints, computeFrame }) => {
    for (let step = 0; step <= 500; step += 1) {
      const frame = computeFrame(step / 500);
      expect(frame).toHaveLength(paints.length);
      expect(frame.filter(({ d }) => !/^(M[-\d. MLHVQAZmlqcz]+)?$/.test(d))).toEqual([]);
      expect(frame.filter(({ opacity = 1 }) => !(opacity >= 0 && opacity <= 1))).toEqual([]);
    }
  },
);

test.each(DRAWINGS)('%s looks different at each quarter', (_, { computeFrame }) => {
  const frames = [0, 0.25, 0.5, 0.75, 1].map((progress) => JSON.stringify(computeFrame(progress)));
  expect(new Set(frames).size).toBe(5);
});

test('the cube shows all six colours at the start', () => {
  expect(countStickers(0)).not.toContain(0);
});

test('the cube shows three faces of one colour each at the end', () => {
  expect(countStickers(1)).toEqual([9, 9, 9, 0, 0, 0]);
});

test('the cube splits into two blocks only during a turn', () => {
  const getNearBlockBody = (step) => cube.computeFrame(step / cube.stepCount)[cube.paints.length / 2].d;
  expect(getNearBlockBody(7)).toBe('');
  expect(getNearBlockBody(7.5)).not.toBe('');
});

test('no drink is left in the cup at the end', () => {
  const [, edge, surface] = createSurfaceDrawing('tea', CUP_STYLES.classic.shape).computeFrame(1);
  expect([edge.d, surface.d]).toEqual(['', '']);
});
