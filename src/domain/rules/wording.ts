import type { TFunction } from 'i18next';

import { toPlainDate, type PlainDate } from '@/domain/calendar/plainDate';
import type { Formatters } from '@/i18n/formatters';

import { PATH_FACTS, type FieldSpec, type ReferenceTarget } from './fields';
import type { DraftIssue } from './issues';
import { getSection, type RuleSetContent, type SectionName } from './sections';
import { toEntry, toList, toText, type RuleEntry, type RuleValue } from './values';

export interface Option {
  value: string;
  label: string;
}

const NON_LEAP_YEAR = 2027;

/** A deadline recurs every year, and is displayed without one. */
export function getSampleDate({ month, day }: RuleEntry): PlainDate {
  return toPlainDate(new Date(NON_LEAP_YEAR, Number(month) - 1, Number(day)));
}

/** Puts entries, fields and values into words. Message keys come from the schema, and a test checks that each exists. */
export class RuleWording {
  constructor(
    private readonly content: RuleSetContent,
    private readonly t: TFunction<'admin'>,
    private readonly formatters: Formatters,
  ) {}

  private translate(key: string, defaultValue = key, values: Record<string, unknown> = {}): string {
    return this.t(key, { defaultValue, ...values });
  }

  private localize(text: RuleValue | undefined): string {
    return toText(toEntry(text)[this.formatters.language]);
  }

  getFieldLabel(name: string): string {
    return this.translate(`fields.${name}`);
  }

  getFieldHint(name: string): string | undefined {
    return this.translate(`hints.${name}`, '') || undefined;
  }

  getListLabel(name: string, action: 'item' | 'add' | 'remove', position?: number): string {
    return this.translate(`lists.${name}.${action}`, undefined, { position });
  }

  getChoiceLabel(name: string, value: RuleValue | undefined): string {
    if (typeof value === 'number') return String(value);
    return this.translate(
      name === 'cycle' ? `path:cycle.${toText(value)}` : `choices.${name}.${toText(value)}`,
    );
  }

  listOptions(target: ReferenceTarget): Option[] {
    const { sources, deadlines, aidQuestions } = this.content;
    if (target === 'source')
      return sources.map(({ id, title }) => ({ value: id, label: this.localize(title) }));
    if (target === 'deadline')
      return deadlines.map(({ code, title }) => ({ value: code, label: this.localize(title) }));
    return [
      ...PATH_FACTS.map((value) => ({ value, label: this.translate(`facts.${value}`) })),
      ...aidQuestions.flatMap(({ options }) =>
        options.map(({ code, statement }) => ({ value: code, label: this.localize(statement) })),
      ),
    ];
  }

  getReferenceLabel(target: ReferenceTarget, code: RuleValue): string {
    return (
      this.listOptions(target).find(({ value }) => value === code)?.label ?? this.t('values.deletedReference')
    );
  }

  getProgrammeTitle({ cycle, programmeCredits }: RuleEntry): string {
    return this.t('entries.programme', {
      cycle: this.getChoiceLabel('cycle', cycle),
      size: programmeCredits,
    });
  }

  getEntryTitle(section: SectionName, entry: RuleEntry): string {
    if (entry.title) return this.localize(entry.title);
    const code = toText(entry.code);
    if (section === 'milestones') {
      return this.translate(`milestoneTitles.${toText(entry.kind)}`, undefined, {
        count: entry.minCumulativeCredits,
      });
    }
    if (section === 'situationAdjustments') return this.translate(`path:situation.${code}.name`);
    return this.translate(
      getSection(section).keyName === null ? `sections.${section}.title` : `${section}.${code}`,
    );
  }

  /** Where an entry is, for a list that mixes sections. */
  getEntryLocation(section: SectionName, entry: RuleEntry): string {
    const title = this.t(`sections.${section}.title`);
    return section === 'milestones' ? `${title} · ${this.getProgrammeTitle(entry)}` : title;
  }

  getEntrySummary(section: SectionName, entry: RuleEntry): string {
    const details = this.listEntryDetails(section, entry);
    return [...details, toText(entry.articleRef)].filter(Boolean).join(' · ');
  }

  private listEntryDetails(section: SectionName, entry: RuleEntry): string[] {
    const { t, formatters } = this;
    switch (section) {
      case 'milestones':
        return [t('entries.afterEnrolments', { count: Number(entry.afterEnrolments) })];
      case 'situationAdjustments':
        return [
          t(entry.isCounted ? 'entries.counted' : 'entries.notCounted'),
          entry.extraEnrolmentCount
            ? t('entries.extra', { amount: this.formatNumber(entry.extraEnrolmentCount) })
            : '',
        ];
      case 'deadlines':
        return [
          formatters.formatDate(getSampleDate(entry), 'dayMonth'),
          this.getChoiceLabel('audience', entry.audience),
        ];
      case 'sources':
        return [
          entry.verifiedOn
            ? t('entries.read', { date: formatters.formatDate(toText(entry.verifiedOn)) })
            : t('entries.unread'),
        ];
      case 'aidEntries':
        return [this.getChoiceLabel('category', entry.category)];
      case 'aidQuestions':
        return [
          toList(entry.options)
            .map((option) => this.localize(toEntry(option).label))
            .join(', '),
        ];
      case 'remedies':
        return [this.localize(entry.decision)];
      case 'contacts':
        return [toText(entry.phone)];
      default:
        return [];
    }
  }

  /** Unlike the students' formatter, never rounds. */
  formatNumber(value: RuleValue | undefined): string {
    return toText(value).replace('.', this.formatters.language === 'fr' ? ',' : '.');
  }

  formatValue(field: FieldSpec, value: RuleValue | undefined): string {
    if (value === null || value === undefined || (Array.isArray(value) && value.length === 0))
      return this.t('values.none');
    switch (field.kind) {
      case 'text':
        return toText(value);
      case 'number':
        return this.formatNumber(value);
      case 'date':
        return this.formatters.formatDate(toText(value));
      case 'boolean':
        return this.t(value ? 'values.yes' : 'values.no');
      case 'localized':
        return this.t('values.localized', { fr: toEntry(value).fr, en: toEntry(value).en });
      case 'choice':
        return this.getChoiceLabel(field.name, value);
      case 'reference':
        return this.getReferenceLabel(field.target, value);
      case 'references':
        return toList(value)
          .map((code) => this.getReferenceLabel(field.target, code))
          .join(' / ');
      case 'list':
        return toList(value)
          .map((item) => `• ${this.formatValue(field.item, item)}`)
          .join('\n');
      case 'group':
        return field.fields.map((child) => this.formatValue(child, toEntry(value)[child.name])).join('\n');
    }
  }

  /** `code` comes from the form's schema or from the server. */
  describeError(code: string, field?: FieldSpec): string {
    return this.translate(`errors.${code}`, this.t('errors.invalid'), { replace: field });
  }

  describeIssue({ code, section, target, path }: DraftIssue): { title: string; message: string } {
    const message = this.describeError(code);
    const [fieldName, size] = path;
    if (target) {
      const names = [this.getEntryLocation(section, target.entry), this.getEntryTitle(section, target.entry)];
      const title = [...new Set(names)].join(' · ');
      return {
        title,
        message: fieldName
          ? this.t('review.fieldError', { field: this.getFieldLabel(fieldName), message })
          : message,
      };
    }
    const title =
      code === 'size_without_milestones'
        ? this.getEntryLocation(section, { cycle: fieldName, programmeCredits: size })
        : this.t(`sections.${section}.title`);
    return { title, message };
  }
}
