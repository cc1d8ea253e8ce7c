import { secondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatCountdown, getPhaseRemainingSeconds } from '@/domain/sessions/countdown';
import { getCurrentPhase, type RunningSession } from '@/domain/sessions/runningSession';
import { useSessionValue } from '@/hooks/sessions/useSessionValue';
import type { ColorName } from '@/theme/tokens';

function getDigitColor(session: RunningSession): ColorName {
  if (session.pausedAt !== null) return 'onSurfaceVariant';
  return getCurrentPhase(session).kind === 'break' ? 'eligible' : 'onSurface';
}

/** Poppins has proportional digits, so each character takes a fixed-width cell and the line never shifts. */
export function TimerDigits(): ReactNode {
  const { t } = useTranslation('sessions');
  const remainingSeconds = useSessionValue(getPhaseRemainingSeconds);
  const color = useSessionValue(getDigitColor);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('run.remainingMinutes', { count: Math.ceil(remainingSeconds / secondsInMinute) })}
      className="flex-row"
    >
      {[...formatCountdown(remainingSeconds)].map((character, index) => (
        <View key={index} className={`items-center ${character === ':' ? 'w-5' : 'w-12'}`}>
          {/* Wider than the cell, so that the widest digit is never clipped. */}
          <Text variant="timer" color={color} className="w-16 text-center">
            {character}
          </Text>
        </View>
      ))}
    </View>
  );
}
