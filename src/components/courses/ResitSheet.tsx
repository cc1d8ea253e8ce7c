import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Sheet } from '@/components/ui/Sheet';
import { isPlainDate } from '@/domain/calendar/plainDate';
import type { Subject } from '@/domain/records';
import { useToday } from '@/hooks/calendar/useToday';

import { ResitChoice } from './ResitChoice';

interface ResitSheetProps {
  subject: Subject;
  onSubmit: (failedSubject: Subject) => void;
  onClose: () => void;
}

export function ResitSheet({ subject, onSubmit, onClose }: ResitSheetProps): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const today = useToday();
  const isFailed = subject.status === 'failed';
  const [hasResit, setHasResit] = useState(!isFailed || subject.hasResit);
  // Until the subject is failed, its date is that of the exam that was just sat.
  const [resitDate, setResitDate] = useState(isFailed && subject.hasResit ? subject.examDate : null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function findDateError(): string | undefined {
    if (!hasResit || resitDate === null) return undefined;
    if (!isPlainDate(resitDate)) return t('common:dateField.invalid');
    return resitDate < today ? t('resit.datePast') : undefined;
  }

  function submitAnswer(): void {
    setIsSubmitted(true);
    if (findDateError()) return;
    onSubmit({ ...subject, status: 'failed', hasResit, examDate: hasResit ? resitDate : subject.examDate });
  }

  return (
    <Sheet
      isOpen
      title={t('resit.question')}
      onClose={onClose}
      footer={<Button label={t('common:actions.save')} onPress={submitAnswer} />}
    >
      <ResitChoice isLabelHidden value={hasResit} onChange={setHasResit} />
      {hasResit && (
        <DateField
          label={t('resit.date')}
          hint={t('resit.dateHint')}
          error={isSubmitted ? findDateError() : undefined}
          value={resitDate}
          onChange={setResitDate}
        />
      )}
    </Sheet>
  );
}
