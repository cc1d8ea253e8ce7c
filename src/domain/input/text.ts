// The server refuses control characters and lone surrogates, and pasted text can hold both.
const UNSTORABLE_CHARACTERS = /(?![\n\t])[\p{Cc}\p{Cs}\u200B\uFEFF]/gu;

/** Removes the characters that the server refuses, and keeps line breaks and tabs. */
export function sanitizeText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}

/** Returns `text` as one trimmed NFC line with single spaces. */
export function normalizeText(text: string): string {
  return sanitizeText(text.replace(/\s/g, ' ')).normalize('NFC').replace(/ +/g, ' ').trim();
}

/** Returns a comparison key that ignores case, accents and repeated spaces. */
export function foldText(text: string): string {
  return normalizeText(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
