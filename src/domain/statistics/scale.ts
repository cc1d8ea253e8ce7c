const MINUTE_STEPS = [15, 30, 60, 120, 180, 240, 300, 360, 480, 600, 900, 1200];
const LARGE_STEP = 600;

const INTENSITY_LEVEL_COUNT = 4;
const REFERENCE_PERCENTILE = 0.9;

/** A round top for an axis, whose half is round too. */
export function getAxisMaximum(minuteCount: number): number {
  const step = MINUTE_STEPS.find((candidate) => 2 * candidate >= minuteCount);
  return 2 * (step ?? Math.ceil(minuteCount / 2 / LARGE_STEP) * LARGE_STEP);
}

/**
 * 0 for no time, then 1 to INTENSITY_LEVEL_COUNT in equal shares of a high percentile of the other values.
 * Scaling to the maximum would let one exceptional day dim a whole year.
 */
export function listIntensityLevels(minuteCounts: readonly number[]): number[] {
  const sortedCounts = minuteCounts.filter((minuteCount) => minuteCount > 0).sort((a, b) => a - b);
  const reference = sortedCounts[Math.ceil(sortedCounts.length * REFERENCE_PERCENTILE) - 1] ?? 1;
  return minuteCounts.map((minuteCount) =>
    Math.ceil(Math.min(1, minuteCount / reference) * INTENSITY_LEVEL_COUNT),
  );
}

/** Returns the start and the size of each value when the values are laid end to end. */
export function stackValues(values: readonly number[]): { start: number; size: number }[] {
  let end = 0;
  return values.map((size) => {
    end += size;
    return { start: end - size, size };
  });
}
