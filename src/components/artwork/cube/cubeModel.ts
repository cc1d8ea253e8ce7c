/** x points right, y up and z toward the front face. */
export type Vector = readonly [x: number, y: number, z: number];
export type Axis = 0 | 1 | 2;

interface Move {
  axis: Axis;
  /** The coordinate of the turning layer on `axis`: 1 or -1. */
  layer: number;
  /** Counter-clockwise quarter turns, seen from the positive end of `axis`. */
  quarterTurnCount: number;
}

/** For each entry of FACELETS, the index of the face that its sticker belongs to when solved. */
export type CubeState = readonly number[];

export const FACES = [
  { name: 'U', axis: 1, layer: 1, normal: [0, 1, 0] },
  { name: 'F', axis: 2, layer: 1, normal: [0, 0, 1] },
  { name: 'R', axis: 0, layer: 1, normal: [1, 0, 0] },
  { name: 'D', axis: 1, layer: -1, normal: [0, -1, 0] },
  { name: 'B', axis: 2, layer: -1, normal: [0, 0, -1] },
  { name: 'L', axis: 0, layer: -1, normal: [-1, 0, 0] },
] as const;

const COORDINATES = [-1, 0, 1];
const POSITIONS = COORDINATES.flatMap((x) =>
  COORDINATES.flatMap((y) => COORDINATES.map((z): Vector => [x, y, z])),
);

/** The 54 sticker slots. `position` is the centre of the slot's piece, with coordinates -1, 0 or 1. */
export const FACELETS = FACES.flatMap(({ axis, layer, normal }, faceIndex) =>
  POSITIONS.filter((position) => position[axis] === layer).map((position) => ({
    position,
    normal,
    faceIndex,
  })),
);

export const SOLVED_STATE: CubeState = FACELETS.map(({ faceIndex }) => faceIndex);

export function rotateVector([x, y, z]: Vector, axis: Axis, quarterTurnCount: number): Vector {
  'worklet';
  const cosine = Math.cos((quarterTurnCount * Math.PI) / 2);
  const sine = Math.sin((quarterTurnCount * Math.PI) / 2);
  if (axis === 0) return [x, y * cosine - z * sine, y * sine + z * cosine];
  if (axis === 1) return [x * cosine + z * sine, y, z * cosine - x * sine];
  return [x * cosine - y * sine, x * sine + y * cosine, z];
}

function getFaceletKey(position: Vector, normal: Vector): string {
  return [...position, ...normal].map(Math.round).join();
}

/** Parses Singmaster notation, such as `R U2 F'`. */
export function parseMoves(notation: string): Move[] {
  return notation.split(' ').map((token) => {
    const face = FACES.find(({ name }) => name === token[0]);
    if (!face) throw new Error(`token (${token}) does not begin with one of U, F, R, D, B, L`);
    const clockwiseCount = token[1] === '2' ? 2 : token[1] === "'" ? -1 : 1;
    return { axis: face.axis, layer: face.layer, quarterTurnCount: -face.layer * clockwiseCount };
  });
}

const INDEX_BY_KEY = new Map(
  FACELETS.map(({ position, normal }, index) => [getFaceletKey(position, normal), index]),
);

export function applyMove(state: CubeState, { axis, layer, quarterTurnCount }: Move): CubeState {
  const nextState = [...state];
  FACELETS.forEach(({ position, normal }, index) => {
    if (position[axis] !== layer) return;
    const key = getFaceletKey(
      rotateVector(position, axis, quarterTurnCount),
      rotateVector(normal, axis, quarterTurnCount),
    );
    nextState[INDEX_BY_KEY.get(key)!] = state[index]!;
  });
  return nextState;
}

/** A layer-by-layer solve, so that the solved part visibly grows with progress. */
export const SOLUTION_STAGES = {
  cross: "D' R2 F L' B2 U R' F2 D L B'",
  firstTwoLayers: "U R U' R' U' F' U F U2 L' U L U F U' F' U' R' U2 R U R' U' R U L U2 L' U' L U L'",
  lastLayerOrientation: "F R U R' U' F' U2 R U R' U R U2 R'",
  lastLayerPermutation: "R U R' U' R' F R2 U' R' U' R U R' F'",
};

interface SolutionStep {
  /** The state before `move`. */
  state: CubeState;
  move: Move;
}

/** Undoes the solution from the solved state, so the first step's state is a reachable scramble. */
export function listSolutionSteps(): SolutionStep[] {
  let state = SOLVED_STATE;
  return parseMoves(Object.values(SOLUTION_STAGES).join(' '))
    .reverse()
    .map((move) => {
      state = applyMove(state, { ...move, quarterTurnCount: -move.quarterTurnCount });
      return { state, move };
    })
    .reverse();
}
