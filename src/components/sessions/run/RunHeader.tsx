import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useSessionRunner } from '@/contexts/RunningSessionContext';
import { canSkip, getCurrentPhase } from '@/domain/sessions/runningSession';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { useSessionValue } from '@/hooks/sessions/useSessionValue';

import { COMMITMENT_ICONS } from '../commitmentIcons';
import { GlassPanel } from './glass';

const PILL_CLASS = 'flex-row items-center gap-2 rounded-full px-4 py-1.5';

function SkipButton(): ReactNode {
  const { t } = useTranslation(['sessions', 'common']);
  const runner = useSessionRunner();
  const hasLargeText = useHasLargeText();
  const phaseKind = useSessionValue((session) => getCurrentPhase(session).kind);
  return (
    <Pressable
      role="button"
      aria-label={t(phaseKind === 'break' ? 'run.skipBreak' : 'run.skipWork')}
      onPress={() => runner.dispatch({ type: 'skip' })}
      className="min-h-11 justify-center active:opacity-60"
    >
      <GlassPanel className={PILL_CLASS}>
        {!hasLargeText && (
          <Text variant="caption" weight="semibold" color="link">
            {t('common:actions.skip')}
          </Text>
        )}
        <Icon name="play-skip-forward" size={hasLargeText ? 28 : 14} color="link" />
      </GlassPanel>
    </Pressable>
  );
}

export function RunHeader(): ReactNode {
  const { t } = useTranslation('sessions');
  const commitment = useSessionValue((session) => session.commitment);
  const subjectName = useSessionValue((session) => session.subjectName);
  const isSkippable = useSessionValue(canSkip);
  return (
    <View className="min-h-11 flex-row items-center justify-center gap-2">
      <GlassPanel className={`shrink ${PILL_CLASS}`}>
        <Icon name={COMMITMENT_ICONS[commitment]} size={14} />
        <Text variant="caption" weight="semibold" role="heading" numberOfLines={1} className="shrink">
          {[t(`commitments.${commitment}.name`), subjectName].filter(Boolean).join(' · ')}
        </Text>
      </GlassPanel>
      {isSkippable && <SkipButton />}
    </View>
  );
}
