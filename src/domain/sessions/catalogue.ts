export const SESSION_THEMES = ['cube', 'tea', 'coffee', 'book', 'tomato'] as const;

// Both lists are append-only: a code's index sets its unlock order and the id of its Unlock record.
// Index 0 is the default, which is never locked.
export const CUBE_STYLE_CODES = [
  'classic',
  'pastel',
  'ocean',
  'sunset',
  'forest',
  'neon',
  'candy',
  'monochrome',
  'wood',
  'galaxy',
  'ice',
  'gold',
  'belgian',
] as const;

export const CUP_CODES = [
  'classic',
  'stoneware',
  'porcelain',
  'enamel',
  'glass',
  'striped',
  'dotted',
  'floral',
  'travel',
  'bowl',
  'cat',
  'starry',
  'gold',
] as const;

export const UNLOCK_KINDS = ['cube_style', 'cup'] as const;

export type SessionTheme = (typeof SESSION_THEMES)[number];
export type CubeStyleCode = (typeof CUBE_STYLE_CODES)[number];
export type CupCode = (typeof CUP_CODES)[number];
export type UnlockKind = (typeof UNLOCK_KINDS)[number];

export const CATALOGUE: Record<UnlockKind, readonly string[]> = {
  cube_style: CUBE_STYLE_CODES,
  cup: CUP_CODES,
};

/** The kind of style that each theme takes, or null when the theme has a single appearance. */
export const UNLOCK_KIND_BY_THEME: Record<SessionTheme, UnlockKind | null> = {
  cube: 'cube_style',
  tea: 'cup',
  coffee: 'cup',
  book: null,
  tomato: null,
};
