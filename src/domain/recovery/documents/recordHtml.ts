import type { PlainDate } from '@/domain/calendar/plainDate';
import { describeReason, describeSourceState } from '@/domain/eligibility/wording';
import { normalizeText } from '@/domain/input/text';
import type { Schemas } from '@/domain/records';
import { i18n, type Language } from '@/i18n';
import { FORMATTERS } from '@/i18n/formatters';

import type { StudentRecord } from '../letter/context';

import { html, renderDocument, type Html } from './html';
import { RECORD_STYLE_SHEET } from './recordStyles';
import {
  renderCountTable,
  renderMilestoneTable,
  renderPathTable,
  renderSubjectTables,
  type RecordContext,
} from './recordTables';

export interface RecordOptions {
  language: Language;
  date: PlainDate;
  name: string;
  studentNumber: string;
}

function listCitedSources({ verdict, ruleSet }: StudentRecord): Schemas['Source'][] {
  const { trace, upcomingMilestones, notices, otherCycleVerdict } = verdict;
  const citations = [
    verdict,
    ...(otherCycleVerdict ? [otherCycleVerdict] : []),
    ...trace.years,
    ...trace.extraEnrolments,
    ...trace.milestones,
    ...upcomingMilestones,
    ...notices,
  ];
  const sourceIds = [...new Set(citations.map(({ sourceId }) => sourceId))];
  return sourceIds.flatMap((sourceId) => ruleSet.sources.filter(({ id }) => id === sourceId));
}

function renderHeader({ t, tVerdict, ruleSet }: RecordContext, options: RecordOptions): Html {
  const studentNumber = normalizeText(options.studentNumber);
  const student = [
    normalizeText(options.name),
    studentNumber && t('document.studentNumber', { number: studentNumber }),
  ];
  return html`<header>
      <div>
        <h1>${t('document.title')}</h1>
        <p class="student">${student.filter(Boolean).join(' · ')}</p>
      </div>
      <p class="issue">
        ${t('document.issuedOn', { date: FORMATTERS[options.language].formatDate(options.date) })}.<br />
        ${tVerdict('ruleVersion', { academicYear: ruleSet.academicYear, version: ruleSet.version })}
      </p>
    </header>
    <p class="detail disclaimer">${t('document.disclaimer')}</p>`;
}

function renderVerdict({ t, tVerdict, verdict, writeReference }: RecordContext): Html {
  const { status, programme, milestone, articleRef, sourceId } = verdict;
  const credits =
    milestone &&
    t('document.creditsOutOf', {
      credits: tVerdict(`scope.${milestone.scope}`, { count: milestone.creditsCounted }),
      required: milestone.creditsRequired,
    });
  const details = [
    [t('document.programme'), programme?.name],
    [t('document.enrolmentCount'), programme && String(verdict.enrolmentCount)],
    [t('document.creditsCounted'), milestone?.isDue && credits],
    [t('document.basis'), articleRef && sourceId && writeReference({ articleRef, sourceId })],
  ] as const;
  return html`<div class="verdict">
    <p class="detail">${t('document.verdict', { year: verdict.targetYear })}</p>
    <p class="status ${status}">${tVerdict(`status.${status}`)}</p>
    <p>${describeReason(verdict, tVerdict)}</p>
    <dl>
      ${details.map(
        ([label, value]) =>
          value &&
          html`<div>
            <dt>${label}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
  </div>`;
}

function renderNotices({ t, verdict, writeReference }: RecordContext): Html | null {
  if (verdict.notices.length === 0) return null;
  const items = verdict.notices.map(
    (notice) =>
      html`<li>
        ${t(`document.notice.${notice.code}`)} <span class="detail">${writeReference(notice)}</span>
      </li>`,
  );
  return html`<section>
    <h2>${t('document.notices')}</h2>
    <ul>
      ${items}
    </ul>
  </section>`;
}

function renderSources(
  { t, tVerdict }: RecordContext,
  sources: Schemas['Source'][],
  language: Language,
): Html | null {
  if (sources.length === 0) return null;
  const { localize, formatDate } = FORMATTERS[language];
  const items = sources.map(
    (source) =>
      html`<li>
        ${localize(source.title)}.
        <span class="detail">${describeSourceState(source, tVerdict, formatDate)}.</span>
        <p class="detail">${source.url}</p>
      </li>`,
  );
  return html`<section>
    <h2>${t('document.sources')}</h2>
    <ol>
      ${items}
    </ol>
  </section>`;
}

/** Returns the academic record as the `Documents` service takes it. */
export function createRecordDocument(
  record: StudentRecord,
  options: RecordOptions,
): { fileName: string; html: string } {
  const { language, date } = options;
  const sources = listCitedSources(record);
  const context: RecordContext = {
    ...record,
    t: i18n.getFixedT(language, ['recovery', 'path']),
    tVerdict: i18n.getFixedT(language, 'verdict'),
    writeReference: ({ articleRef, sourceId }) =>
      `${articleRef}\u00A0[${sources.findIndex(({ id }) => id === sourceId) + 1}]`,
  };
  const { status, otherCycleVerdict } = record.verdict;
  const isComplete = status !== 'incomplete';
  const body = html`${[
    renderHeader(context, options),
    renderVerdict(context),
    otherCycleVerdict && renderVerdict({ ...context, verdict: otherCycleVerdict }),
    renderPathTable(context),
    isComplete && [
      renderCountTable(context),
      renderMilestoneTable(context),
      renderNotices(context),
      renderSources(context, sources, language),
    ],
    renderSubjectTables(context),
  ]}`;
  return {
    fileName: context.t('document.fileName', { date }),
    html: renderDocument({
      language,
      title: context.t('document.title'),
      styleSheet: RECORD_STYLE_SHEET,
      body,
    }),
  };
}
