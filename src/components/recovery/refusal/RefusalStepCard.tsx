import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackedRefusal } from '@/domain/recovery/refusal';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useStageText } from '@/hooks/recovery/useStageText';

import { StepCard } from '../StepCard';

export function RefusalStepCard({ refusal, remedy, stage, isOpen }: TrackedRefusal): ReactNode {
  const { t } = useTranslation('recovery');
  const { localize } = useFormatters();
  const navigation = useNavigation();
  const { title, message, summary } = useStageText(stage);
  return (
    <StepCard
      overline={`${remedy ? localize(remedy.title) : t('plan.nextStep')} · ${summary}`}
      title={title}
      message={message}
      actionLabel={t(isOpen ? 'plan.openRefusal' : 'plan.openClosedRefusal')}
      onPress={() => navigation.navigate('Refusal', { refusalId: refusal.id })}
    />
  );
}
