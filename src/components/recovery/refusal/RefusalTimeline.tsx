import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TimelineItem } from '@/components/path/TimelineItem';
import { Card } from '@/components/ui/Card';
import { RowText } from '@/components/ui/RowText';
import type { TrackedRefusal } from '@/domain/recovery/refusal';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRuleSet } from '@/hooks/records/useRuleSet';

export function RefusalTimeline({ refusal, remedy }: TrackedRefusal): ReactNode {
  const { t } = useTranslation('recovery', { keyPrefix: 'refusals' });
  const { formatDate, localize } = useFormatters();
  const { responseDays } = useRuleSet().internalAppeal;
  const { decisionDate, appealSentDate, formalNoticeSentDate, outcome } = refusal;
  const steps = [
    { title: remedy ? localize(remedy.decision) : t('unknownKind'), result: formatDate(decisionDate) },
    { title: t('timeline.appeal'), result: appealSentDate && formatDate(appealSentDate) },
    ...(remedy?.isInternalAppeal
      ? [
          {
            title: t('timeline.formalNotice'),
            result: formalNoticeSentDate && formatDate(formalNoticeSentDate),
            hint: t('timeline.formalNoticeHint', { responseDays }),
          },
        ]
      : []),
    { title: t('timeline.outcome'), result: outcome && t(`form.outcomes.${outcome}`) },
  ].filter(({ result }) => result !== null || outcome === null);

  return (
    <Card title={t('timeline.title')}>
      <View>
        {steps.map(({ title, result, hint }, index) => (
          <TimelineItem
            key={title}
            marker={result ? 'checkmark' : index + 1}
            tone={result ? 'eligible' : 'link'}
            isLast={index === steps.length - 1}
          >
            <View accessible className="flex-row">
              <RowText title={title} subtitle={result ?? hint ?? t('timeline.pending')} />
            </View>
          </TimelineItem>
        ))}
      </View>
    </Card>
  );
}
