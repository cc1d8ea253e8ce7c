import { capitalizeText, normalizeText } from '@/domain/input/text';

import { PLACEHOLDERS, splitLines, writeDateField, writeField, type LetterContext } from './context';
import {
  findPeriodError,
  listSelectedGrounds,
  parseWeeklyHours,
  type Ground,
  type LetterFields,
  type LetterKind,
} from './fields';
import { joinSentences, parsePeriodBound, toSentence, writeCount, writePeriod } from './french';
import { writeOwnCount } from './ownCount';
import { writePath, writeRemainingWork } from './pathSections';
import { REQUEST_WRITERS } from './requests';

export const SUBJECT_PREFIX = 'Objet\u00A0:';

export const CLOSING = 'Veuillez agréer, Madame, Monsieur, l’expression de ma considération distinguée.';

const GROUND_STATEMENTS: Record<Ground, string> = {
  illness: 'j’ai connu des problèmes de santé',
  bereavement: 'j’ai vécu un deuil',
  work: 'j’ai dû travailler',
  social: 'j’ai rencontré des difficultés d’ordre social',
  other: 'j’ai rencontré des difficultés',
};

function writeHeader(fields: LetterFields): string[] {
  const studentNumber = normalizeText(fields.studentNumber ?? '');
  const place = normalizeText(fields.place ?? '');
  const sender = [
    writeField(fields, 'senderName'),
    ...splitLines(fields.senderAddress),
    ...splitLines(fields.senderContact),
    ...(studentNumber ? [`Matricule\u00A0: ${studentNumber}`] : []),
  ];
  return [
    sender.join('\n'),
    [writeField(fields, 'institution'), ...splitLines(fields.addressee)].join('\n'),
    `${place ? `${capitalizeText(place)}, le` : 'Le'} ${writeDateField(fields, 'letterDate')}`,
  ];
}

function getAnnexName(fields: LetterFields, ground: Ground): string {
  return normalizeText(fields[`${ground}.annex`] ?? '');
}

function writeGroundPeriod(fields: LetterFields, ground: Ground): string {
  if (findPeriodError(fields, ground, 'start') || findPeriodError(fields, ground, 'end')) {
    return PLACEHOLDERS.period;
  }
  return writePeriod(
    parsePeriodBound(fields[`${ground}.start`] ?? ''),
    parsePeriodBound(fields[`${ground}.end`] ?? ''),
  );
}

function writeCircumstance(fields: LetterFields, ground: Ground, annexedGrounds: Ground[]): string {
  const period = writeGroundPeriod(fields, ground);
  const annexNumber = annexedGrounds.indexOf(ground) + 1;
  const statement = [period, GROUND_STATEMENTS[ground]].filter(Boolean).join(', ');
  return joinSentences(
    `${capitalizeText(statement)}${annexNumber > 0 ? ` (annexe\u00A0${annexNumber})` : ''}.`,
    toSentence(fields[`${ground}.details`] ?? ''),
    toSentence(fields[`${ground}.effect`] ?? ''),
  );
}

function writeCircumstances(fields: LetterFields): string[] {
  const grounds = listSelectedGrounds(fields);
  const annexedGrounds = grounds.filter((ground) => getAnnexName(fields, ground));
  const introduction = `${grounds.length > 1 ? 'Plusieurs circonstances ont' : 'Une circonstance particulière a'} pesé sur mes études.`;
  return grounds.map((ground, index) =>
    joinSentences(index === 0 && introduction, writeCircumstance(fields, ground, annexedGrounds)),
  );
}

function writePlan(kind: LetterKind, context: LetterContext): string {
  const weeklyHours = parseWeeklyHours(context.fields);
  return joinSentences(
    kind !== 'programme_change' && writeRemainingWork(context),
    toSentence(context.fields.plan ?? ''),
    weeklyHours !== null &&
      `Je m’engage à consacrer ${writeCount(weeklyHours, 'heure', 'heures')} par semaine à l’étude.`,
  );
}

/** The numbered annexes: the evidence of each circumstance, then the other attachments. */
export function listAnnexLines(fields: LetterFields): string[] {
  return [
    ...listSelectedGrounds(fields).map((ground) => getAnnexName(fields, ground)),
    ...splitLines(fields.annexes),
  ]
    .filter(Boolean)
    .map((name, index) => `${index + 1}. ${capitalizeText(name)}`);
}

function writeAnnexes(fields: LetterFields): string {
  const lines = listAnnexLines(fields);
  if (lines.length === 0) return '';
  return [`${lines.length > 1 ? 'Annexes' : 'Annexe'}\u00A0:`, ...lines].join('\n');
}

/** Returns the French text of a letter, with a blank line between paragraphs. */
export function composeLetter(kind: LetterKind, context: LetterContext): string {
  const { fields } = context;
  const { subject, opening, conclusion } = REQUEST_WRITERS[kind](context);

  const isContested = kind === 'internal_appeal' && fields.contestsStatus === 'yes';
  const argumentation = [
    isContested ? joinSentences(toSentence(fields.argument ?? ''), writeOwnCount(context)) : '',
    writePath(context),
    ...writeCircumstances(fields),
    toSentence(fields.changes ?? ''),
    writePlan(kind, context),
  ];
  return [
    ...writeHeader(fields),
    `${SUBJECT_PREFIX} ${subject}`,
    'Madame, Monsieur,',
    ...opening,
    ...(kind === 'formal_notice' ? [] : argumentation),
    conclusion,
    CLOSING,
    writeField(fields, 'senderName'),
    writeAnnexes(fields),
  ]
    .filter(Boolean)
    .join('\n\n');
}

export function listPlaceholders(body: string): string[] {
  return Object.values(PLACEHOLDERS).filter((placeholder) => body.includes(placeholder));
}
