import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { useSessionRunner } from '@/contexts/RunningSessionContext';
import { useTheme } from '@/contexts/ThemeContext';
import { canSkip, getCurrentPhase } from '@/domain/sessions/runningSession';
import { useSessionValue } from '@/hooks/sessions/useSessionValue';
import { playSuccessHaptic } from '@/services/device/haptics';
import { getSubjectColor } from '@/theme/color';

import { Glow } from '../Glow';
import { PhaseCaption } from './PhaseCaption';
import { CycleBars, RunArtwork } from './ProgressDisplay';
import { RestTip } from './RestTip';
import { RunControls } from './RunControls';
import { NotificationsOffNotice, SaveFailureNotice } from './RunNotices';
import { RunTasks } from './RunTasks';
import { SessionBadge } from './SessionBadge';
import { TimerDigits } from './TimerDigits';

export function RunView(): ReactNode {
  const { t } = useTranslation('sessions');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const runner = useSessionRunner();
  const colorIndex = useSessionValue((session) => session.colorIndex);
  const phaseIndex = useSessionValue((session) => session.phaseIndex);
  const isBreak = useSessionValue((session) => getCurrentPhase(session).kind === 'break');
  const hasTasks = useSessionValue((session) => session.tasks.length > 0);
  const isSkippable = useSessionValue(canSkip);

  useKeepAwake();
  useEffect(() => {
    if (phaseIndex > 0) playSuccessHaptic();
  }, [phaseIndex]);

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <Glow color={colorIndex === null ? colors.primary : getSubjectColor(colorIndex)} />
      <View className="gap-2 px-4 pt-4">
        <SessionBadge />
        <SaveFailureNotice />
      </View>
      <ScrollView contentContainerClassName="grow justify-center gap-3 px-4 py-2">
        <View className="items-center pb-1">
          <RunArtwork size={Math.min(width * 0.8, height * (hasTasks || isBreak ? 0.29 : 0.37))} />
          <TimerDigits />
          <PhaseCaption />
          <CycleBars />
        </View>
        {isBreak && <RestTip />}
        <RunTasks />
        {isSkippable && (
          <Button
            variant="ghost"
            icon="play-skip-forward"
            label={t(isBreak ? 'run.skipBreak' : 'run.skipWork')}
            onPress={() => runner.dispatch({ type: 'skip' })}
            className="self-center"
          />
        )}
        <NotificationsOffNotice />
      </ScrollView>
      <RunControls />
    </View>
  );
}
