import {
  applyMove,
  FACELETS,
  listSolutionSteps,
  parseMoves,
  SOLUTION_STAGES,
  SOLVED_STATE,
} from '@/components/artwork/cube/cubeModel';

const applyMoves = (notation, state = SOLVED_STATE) => parseMoves(notation).reduce(applyMove, state);

function getOrder(notation) {
  let order = 1;
  for (let state = applyMoves(notation); String(state) !== String(SOLVED_STATE); order += 1) {
    state = applyMoves(notation, state);
  }
  return order;
}

const listMisplacedFacelets = (state) =>
  FACELETS.filter(({ faceIndex }, index) => state[index] !== faceIndex);
const scramble = listSolutionSteps()[0].state;
const applyStages = (count) => applyMoves(Object.values(SOLUTION_STAGES).slice(0, count).join(' '), scramble);

test.each([
  ['R', 4],
  ['B2', 2],
  ["R U R' U'", 6],
  ["R U'", 63],
  ['R U', 105],
  ["R U2 D' B D'", 1260],
])('the sequence %s has order %i, as on a physical cube', (notation, expectedOrder) => {
  expect(getOrder(notation)).toBe(expectedOrder);
});

test('R moves the right column of the front face to the up face', () => {
  const state = applyMoves('R');
  const upRightColumn = state.filter(
    (_, index) => FACELETS[index].faceIndex === 0 && FACELETS[index].position[0] === 1,
  );
  expect(upRightColumn).toEqual([1, 1, 1]);
});

test('parseMoves rejects an unknown face', () => {
  expect(() => parseMoves('R X')).toThrow('token (X)');
});

test('the scramble misplaces most stickers', () => {
  expect(listMisplacedFacelets(scramble).length).toBeGreaterThan(32);
});

test('each step leads to the next, and the last to the solved state', () => {
  const steps = listSolutionSteps();
  expect(steps.map(({ state, move }) => applyMove(state, move))).toEqual([
    ...steps.slice(1).map(({ state }) => state),
    SOLVED_STATE,
  ]);
});

test('the first stage solves the edges of the down layer', () => {
  const misplacedEdges = listMisplacedFacelets(applyStages(1)).filter(
    ({ position: [x, y, z] }) => y === -1 && x * z === 0,
  );
  expect(misplacedEdges).toEqual([]);
});

test('the second stage leaves only the up layer unsolved', () => {
  const layers = listMisplacedFacelets(applyStages(2)).map(({ position }) => position[1]);
  expect(new Set(layers)).toEqual(new Set([1]));
});

test('the third stage completes the up face', () => {
  expect(applyStages(3).slice(0, 9)).toEqual(Array(9).fill(0));
});
