// Worklets are not hoisted: each function is defined before the functions that call it.

export type Point = readonly [x: number, y: number];

/** Path segments in relative coordinates, so that one affine projection serves any origin. */
export type Outline = readonly { command: string; points: Point[] }[];

/** Parses path data that uses only `m`, `l`, `q`, `c` and `z`, with points written `x,y`. */
export function parseOutline(pathData: string): Outline {
  return pathData.split(/(?=[mlqcz])/).map((segment) => ({
    command: segment.charAt(0),
    points: (segment.match(/-?[\d.]+,-?[\d.]+/g) ?? []).map((pair): Point => {
      const [x, y] = pair.split(',');
      return [Number(x), Number(y)];
    }),
  }));
}

export function formatPoint(x: number, y: number): string {
  'worklet';
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Returns relative path data for `outline` with its unit axes mapped to `xAxis` and `yAxis`. */
export function projectOutline(outline: Outline, xAxis: Point, yAxis: Point): string {
  'worklet';
  let pathData = '';
  for (const { command, points } of outline) {
    pathData += command;
    for (const [x, y] of points) {
      pathData += `${formatPoint(x * xAxis[0] + y * yAxis[0], x * xAxis[1] + y * yAxis[1])} `;
    }
  }
  return pathData;
}

/** Returns path data for `outline` at `origin`, scaled and rotated clockwise by `degrees`. */
export function placeOutline(outline: Outline, origin: Point, scale: number, degrees: number): string {
  'worklet';
  if (scale <= 0) return '';
  const cosine = Math.cos((degrees * Math.PI) / 180) * scale;
  const sine = Math.sin((degrees * Math.PI) / 180) * scale;
  return `M${formatPoint(origin[0], origin[1])}${projectOutline(outline, [cosine, sine], [-sine, cosine])}`;
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY: number): string {
  'worklet';
  if (radiusX <= 0) return '';
  const arc = `A${formatPoint(radiusX, radiusY)} 0 0 0 `;
  return `M${formatPoint(x - radiusX, y)}${arc}${formatPoint(x + radiusX, y)}${arc}${formatPoint(x - radiusX, y)}Z`;
}

export function traceCircle(x: number, y: number, radius: number): string {
  'worklet';
  return traceEllipse(x, y, radius, radius);
}

export function tracePolyline(points: readonly Point[]): string {
  'worklet';
  return points.map(([x, y], index) => `${index === 0 ? 'M' : 'L'}${formatPoint(x, y)}`).join('');
}

/** Maps `value` from [`start`, `end`] to [0, 1], clamped. */
export function getPhase(value: number, start: number, end: number): number {
  'worklet';
  return Math.min(1, Math.max(0, (value - start) / (end - start)));
}

/** A regular star of unit radius whose inner vertices lie at `innerRadius`. */
export function createStarOutline(tipCount: number, innerRadius: number): Outline {
  const vertices = Array.from({ length: tipCount * 2 }, (_, index): Point => {
    const radius = index % 2 === 0 ? 1 : innerRadius;
    const angle = (index * Math.PI) / tipCount;
    return [radius * Math.sin(angle), -radius * Math.cos(angle)];
  });
  const segments = vertices.map(([x, y], index) => {
    const [previousX, previousY] = vertices[index - 1] ?? [0, 0];
    return { command: index === 0 ? 'm' : 'l', points: [[x - previousX, y - previousY] as const] };
  });
  return [...segments, { command: 'z', points: [] }];
}

export function traceBlossom([x, y]: Point, radius: number): string {
  'worklet';
  return [0, 1, 2, 3, 4]
    .map((index) => {
      const angle = (index * 2 * Math.PI) / 5;
      return traceCircle(
        x + Math.sin(angle) * radius * 0.6,
        y - Math.cos(angle) * radius * 0.6,
        radius * 0.42,
      );
    })
    .join('');
}
