/** Parses a number with a decimal comma or point. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const candidate = text.trim().replace(',', '.');
  return /^-?(\d+\.?\d*|\.\d+)$/.test(candidate) ? Number(candidate) : null;
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
