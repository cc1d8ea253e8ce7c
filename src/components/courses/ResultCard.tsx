import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { RowText } from '@/components/ui/RowText';
import { Disclaimer } from '@/components/verdict/Disclaimer';
import { StatusBadge } from '@/components/verdict/StatusBadge';
import type { Subject } from '@/domain/records';
import { useAction } from '@/hooks/app/useAction';
import { useCurrentYears } from '@/hooks/courses/useCurrentYears';
import { useSaveSubject } from '@/hooks/courses/useSaveSubject';
import { useVerdict } from '@/hooks/verdict/useVerdict';

import { ResitSheet } from './ResitSheet';
import { StatusChips } from './StatusChips';

export function ResultCard({ subject }: { subject: Subject }): ReactNode {
  const { t } = useTranslation('courses');
  const verdict = useVerdict();
  const summary = useCurrentYears().find(({ year }) => year.id === subject.yearId);
  const save = useAction(useSaveSubject());
  const [isAskingResit, setIsAskingResit] = useState(false);

  return (
    <Card title={t('subject.result')}>
      <StatusChips
        isLabelHidden
        value={subject.status}
        hint={
          subject.status === 'failed' ? t(subject.hasResit ? 'resit.yesHint' : 'resit.noHint') : undefined
        }
        onChange={(status) =>
          status === 'failed' ? setIsAskingResit(true) : save.run({ ...subject, status })
        }
      />
      {subject.status !== 'planned' && summary && (
        <>
          <View
            aria-live="polite"
            className="flex-row flex-wrap items-center gap-2 border-t border-outline pt-3"
          >
            <View className="min-w-36 flex-1 flex-row">
              <RowText
                title={t('subject.verdict')}
                subtitle={t('subject.earned', { count: summary.creditsEarned })}
              />
            </View>
            <StatusBadge status={verdict.status} size="small" />
          </View>
          <Disclaimer />
        </>
      )}
      {isAskingResit && (
        <ResitSheet
          subject={subject}
          onClose={() => setIsAskingResit(false)}
          onSubmit={(failedSubject) => {
            setIsAskingResit(false);
            save.run(failedSubject);
          }}
        />
      )}
    </Card>
  );
}
