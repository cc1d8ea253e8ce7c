import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SUBJECT_STATUSES } from '@/domain/planning/subjectForm';
import type { Subject } from '@/domain/records';

interface StatusChipsProps {
  value: Subject['status'];
  onChange: (status: Subject['status']) => void;
  isLabelHidden?: boolean;
  hint?: string;
}

export function StatusChips(props: StatusChipsProps): ReactNode {
  const { t } = useTranslation('courses');
  const options = SUBJECT_STATUSES.map((value) => ({ value, label: t(`status.${value}`) }));
  return <ChoiceChips label={t('editor.status')} options={options} {...props} />;
}
