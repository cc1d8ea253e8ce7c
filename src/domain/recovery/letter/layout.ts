import { CLOSING, SUBJECT_PREFIX } from './composeLetter';

// Measured on the PDF's 11 pt body, and rounded down.
const CHARACTERS_PER_LINE = 92;
const LINES_IN_TWO_PAGES = 100;
const HEADER_ROLES = ['sender', 'addressee', 'date'] as const;

interface LetterBlock {
  role: (typeof HEADER_ROLES)[number] | 'subject' | 'signature' | 'paragraph';
  text: string;
}

/** Recovers the layout from the plain text. A text whose header was edited away becomes plain paragraphs. */
export function splitLetterBlocks(body: string): LetterBlock[] {
  const texts = body.trim().split(/\n\s*\n/);
  const subjectIndex = texts.findIndex((text) => text.replace(' :', '\u00A0:').startsWith(SUBJECT_PREFIX));
  const headerRoles = subjectIndex === HEADER_ROLES.length ? HEADER_ROLES : [];
  return texts.map((text, index) => {
    if (index === subjectIndex) return { role: 'subject', text };
    if (texts[index - 1] === CLOSING) return { role: 'signature', text };
    return { role: headerRoles[index] ?? 'paragraph', text };
  });
}

export function mayExceedTwoPages(body: string): boolean {
  const lineCounts = body.split('\n').map((line) => Math.ceil(line.length / CHARACTERS_PER_LINE) || 1);
  return lineCounts.reduce((sum, count) => sum + count, 0) > LINES_IN_TWO_PAGES;
}
