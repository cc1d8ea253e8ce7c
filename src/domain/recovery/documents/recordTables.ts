import type { TFunction } from 'i18next';

import type { Citation, PathGap, YearSummary } from '@/domain/eligibility';
import { describeExtraEnrolment, describeMilestone, describeYearTrace } from '@/domain/eligibility/wording';

import type { StudentRecord } from '../letter/context';

import { html, type Html } from './html';

export interface RecordContext extends StudentRecord {
  t: TFunction<['recovery', 'path']>;
  tVerdict: TFunction<'verdict'>;
  /** Writes the article with the number of its source in the document's list. */
  writeReference: (citation: Citation) => string;
}

type Column = [heading: string, className?: 'label' | 'number' | 'result'];
type Cell = Html | string | number;

/** A section stays on one page unless it is longer than a page, and then repeats its header row. */
function renderTable(title: string, columns: Column[], rows: Cell[][]): Html | null {
  if (rows.length === 0) return null;
  const headings = columns.map(([heading, className]) => html`<th class="${className}">${heading}</th>`);
  const renderRow = (cells: Cell[]): Html =>
    html`<tr>
      ${cells.map((cell, index) => html`<td class="${columns[index]?.[1]}">${cell}</td>`)}
    </tr>`;
  return html`<section>
    <h2>${title}</h2>
    <table>
      <thead>
        <tr>
          ${headings}
        </tr>
      </thead>
      <tbody>
        ${rows.map(renderRow)}
      </tbody>
    </table>
  </section>`;
}

function renderYearRow(
  { year, creditsEarned, held, hasExamsRemaining }: YearSummary,
  { t }: RecordContext,
): Cell[] {
  const details = [
    `${t(`path:cycle.${year.cycle}`)} ${year.programmeCredits}`,
    t(`path:institution.${year.institutionType}`),
    ...year.situations.map((situation) => t(`path:situation.${situation}.name`)),
    ...(hasExamsRemaining ? [t('document.inProgress')] : []),
  ];
  const programme = html`${year.programme}
    <p class="detail">${details.join(' · ')}</p>`;
  return [
    year.label,
    programme,
    year.creditsEnrolled,
    creditsEarned,
    year.creditsRecognised || '–',
    held.total,
  ];
}

function renderGapRow({ firstLabel, lastLabel }: PathGap, { t }: RecordContext): Cell[] {
  const labels = firstLabel === lastLabel ? firstLabel : html`${firstLabel}<br />→ ${lastLabel}`;
  return [labels, html`<span class="detail">${t('document.gap')}</span>`, '', '', '', ''];
}

export function renderPathTable(context: RecordContext): Html | null {
  const { t, path, verdict } = context;
  const rows = [
    ...path.map((summary) => ({ label: summary.year.label, cells: renderYearRow(summary, context) })),
    ...verdict.trace.gaps.map((gap) => ({ label: gap.firstLabel, cells: renderGapRow(gap, context) })),
  ].sort((left, right) => left.label.localeCompare(right.label));
  const numberColumns = (['enrolled', 'earned', 'recognised', 'cumulative'] as const).map((key): Column => [
    t(`document.columns.${key}`),
    'number',
  ]);
  return renderTable(
    t('document.path'),
    [[t('document.columns.year'), 'label'], [t('document.columns.programme')], ...numberColumns],
    rows.map(({ cells }) => cells),
  );
}

export function renderCountTable({ t, tVerdict, verdict, writeReference }: RecordContext): Html | null {
  const { years, extraEnrolments } = verdict.trace;
  return renderTable(
    t('document.count'),
    [[t('document.columns.year'), 'label'], [t('document.columns.treatment')], [t('document.basis')]],
    [
      ...years.map((year) => [year.label, describeYearTrace(year, tVerdict), writeReference(year)]),
      ...extraEnrolments.map((extra) => ['', describeExtraEnrolment(extra, tVerdict), writeReference(extra)]),
    ],
  );
}

export function renderMilestoneTable({ t, tVerdict, verdict, writeReference }: RecordContext): Html | null {
  return renderTable(
    t('document.milestones'),
    [
      [t('document.columns.milestone')],
      [t('document.columns.due')],
      [t('document.columns.counted'), 'number'],
      [t('document.columns.missing'), 'number'],
    ],
    [...verdict.trace.milestones, ...verdict.upcomingMilestones].map((milestone) => [
      html`${describeMilestone(milestone, tVerdict)}
        <p class="detail">${writeReference(milestone)}</p>`,
      html`${t('document.dueAt', { year: milestone.dueYear, number: milestone.dueEnrolment })}${!milestone.isDue && html`<p class="detail">${t('document.upcoming')}</p>`}`,
      milestone.creditsCounted,
      milestone.missing,
    ]),
  );
}

export function renderSubjectTables({ t, path, subjects }: RecordContext): (Html | null)[] {
  const columns: Column[] = [
    [t('document.columns.subject')],
    [t('document.columns.credits'), 'number'],
    [t('document.columns.result'), 'result'],
  ];
  const statusLabels = t('document.subjectStatus', { returnObjects: true });
  const unknownResultLabel = t('document.unknownResult');
  return path.map(({ year, hasExamsRemaining }) =>
    renderTable(
      `${t('document.subjects', { year: year.label })} · ${year.programme}`,
      columns,
      subjects
        .filter(({ yearId }) => yearId === year.id)
        .sort((left, right) => left.name.localeCompare(right.name))
        .map(({ name, credits, status }) => [
          name,
          credits,
          status === 'planned' && !hasExamsRemaining ? unknownResultLabel : statusLabels[status],
        ]),
    ),
  );
}
