import { secondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatCountdown, getPhaseRemainingSeconds } from '@/domain/sessions/countdown';
import { useSessionValue } from '@/hooks/sessions/useSessionValue';

/** Poppins has proportional digits, so each character takes a fixed-width cell and the line never shifts. */
export function TimerDigits(): ReactNode {
  const { t } = useTranslation('sessions');
  const remainingSeconds = useSessionValue(getPhaseRemainingSeconds);
  const isPaused = useSessionValue((session) => session.pausedAt !== null);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('run.remainingMinutes', { count: Math.ceil(remainingSeconds / secondsInMinute) })}
      className="flex-row"
    >
      {[...formatCountdown(remainingSeconds)].map((character, index) => (
        <View key={index} className={`items-center ${character === ':' ? 'w-5' : 'w-[51px]'}`}>
          <Text variant="timer" color={isPaused ? 'onSurfaceVariant' : 'onSurface'}>
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}
