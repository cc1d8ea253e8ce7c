import { useTranslation } from 'react-i18next';

import type { PathGap } from '@/domain/eligibility';

/** The returned function names the one or several academic years of a gap. */
export function useGapLabel(): (gap: PathGap) => string {
  const { t } = useTranslation('path');
  return ({ firstLabel, lastLabel }) =>
    firstLabel === lastLabel ? firstLabel : t('timeline.gapRange', { firstLabel, lastLabel });
}
