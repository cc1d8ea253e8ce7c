import { useTranslation } from 'react-i18next';

import type { Subject } from '@/domain/records';

/** Returns a function that gives "8 credits · Block 1", without the block where it has no milestone. */
export function useDescribeCredits(): (subject: Pick<Subject, 'credits' | 'curriculumBlock'>) => string {
  const { t } = useTranslation(['courses', 'common']);
  return ({ credits, curriculumBlock }) => {
    const creditsText = t('common:credits', { count: credits });
    return curriculumBlock === 'after_block_1'
      ? creditsText
      : `${creditsText} · ${t(`block.${curriculumBlock}`)}`;
  };
}
