import { useTranslation } from 'react-i18next';

import type { Programme } from '@/domain/eligibility';

/** Formats a programme with its cycle, such as "Master · Droit". */
export function useProgrammeLabel(): (programme: Programme) => string {
  const { t } = useTranslation(['verdict', 'path']);
  return (programme) => {
    const cycle = t(`path:cycle.${programme.cycle}`);
    return programme.name === null ? cycle : t('overview.programme', { cycle, name: programme.name });
  };
}
