import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceList } from '@/components/ui/ChoiceList';

interface ResitChoiceProps {
  value: boolean;
  onChange: (hasResit: boolean) => void;
  isLabelHidden?: boolean;
}

export function ResitChoice(props: ResitChoiceProps): ReactNode {
  const { t } = useTranslation('courses');
  const options = [
    { value: true, label: t('resit.yes'), description: t('resit.yesHint') },
    { value: false, label: t('resit.no'), description: t('resit.noHint') },
  ];
  return <ChoiceList label={t('resit.question')} options={options} {...props} />;
}
