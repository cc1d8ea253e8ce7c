import { foldText, normalizeText } from '@/domain/input/text';

type Delimiter = '\t' | ';' | '|' | ',';

export interface Header {
  delimiter: Delimiter;
  creditsIndex: number;
  /** -1 when no title is recognised. */
  nameIndex: number;
  /** -1 when no title is recognised. */
  examDateIndex: number;
  columnCount: number;
}

/** A comma is common inside course names, so it separates cells only below a header that uses it. */
const UNAMBIGUOUS_DELIMITERS: Delimiter[] = ['\t', ';', '|'];
const CREDITS_TITLE = /^((nombre|nbr?e?|number)\.? ?(de |d['’]|of )?)?(credits?|ects|cr)\b\D*$/;
/** In order of preference: beside "Intitulé", a column titled "UE" or "Cours" holds the code. */
const NAME_TITLES = [
  /^(intitule|titre|title|libelle|(course|subject) (name|title))/,
  /^(nom|name)\b/,
  /^(cours|courses?|matieres?|subjects?|unites?|units?|ue)\b(?! ?(code|id))/,
];
/** A cell that begins with a digit. */
const VALUE_CELL = /^[\s"]*\d/;
const EXAM_DATE_TITLE = /^(date|exam(en)?s?$|exam date)/;

export function findDelimiter(line: string): Delimiter | undefined {
  return UNAMBIGUOUS_DELIMITERS.find((delimiter) => line.includes(delimiter));
}

function splitQuotedCells(line: string, delimiter: Delimiter): string[] {
  const cellPattern = new RegExp(
    `[${delimiter}](?: *"((?:[^"]|"")*)" *(?=[${delimiter}]|$)|([^${delimiter}]*))`,
    'g',
  );
  return Array.from(
    (delimiter + line).matchAll(cellPattern),
    ([, quoted, plain]) => quoted?.replaceAll('""', '"') ?? plain ?? '',
  );
}

/** Splits one line. A quoted cell may hold the delimiter, and `""` stands for a quote inside it. */
export function splitCells(line: string, delimiter: Delimiter): string[] {
  return (line.includes('"') ? splitQuotedCells(line, delimiter) : line.split(delimiter)).map(normalizeText);
}

export function parseHeader(line: string): Header | null {
  const delimiter = findDelimiter(line) ?? ',';
  if (line.split(delimiter).some((cell) => VALUE_CELL.test(cell))) return null;
  const titles = splitCells(line, delimiter).map((cell) => foldText(cell.replaceAll('_', ' ')));
  const creditsIndex = titles.findIndex((title) => CREDITS_TITLE.test(title));
  if (creditsIndex === -1 || titles.length < 2) return null;

  const nameIndex = NAME_TITLES.map((pattern) => titles.findIndex((title) => pattern.test(title)));
  return {
    delimiter,
    creditsIndex,
    nameIndex: nameIndex.find((index) => index !== -1) ?? -1,
    examDateIndex: titles.findIndex((title) => EXAM_DATE_TITLE.test(title)),
    columnCount: titles.length,
  };
}
