import { useTranslation } from 'react-i18next';

import type { OpenUnit } from '@/domain/planning/projection';
import { useRecords } from '@/hooks/records/useRecords';

/** Returns a function that names a unit. In a year of two cycles, unlisted credits are named with theirs. */
export function useUnitName(): (unit: OpenUnit) => string {
  const { t } = useTranslation(['whatIf', 'path']);
  const years = useRecords('year');
  return ({ subject, curriculumBlock, yearId }) => {
    if (subject) return subject.name;
    const name = t(`unlisted.${curriculumBlock}`);
    const year = years.find(({ id }) => id === yearId);
    const hasTwoCycles = year && years.some(({ id, label }) => id !== yearId && label === year.label);
    return hasTwoCycles ? `${name} · ${t(`path:cycle.${year.cycle}`)}` : name;
  };
}
