import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { getCurrentPhase } from '@/domain/sessions/runningSession';
import { useSessionValue } from '@/hooks/sessions/useSessionValue';
import { playSuccessHaptic } from '@/services/device/haptics';
import { getSubjectColor } from '@/theme/color';

import { Glow } from './Glow';
import { PhaseCaption } from './PhaseCaption';
import { CycleBars, RunArtwork } from './ProgressDisplay';
import { RestTip } from './RestTip';
import { RunControls } from './RunControls';
import { RunHeader } from './RunHeader';
import { NotificationsOffNotice, SaveFailureNotice } from './RunNotices';
import { RunTasks } from './RunTasks';
import { TimerDigits } from './TimerDigits';

/** The artwork gives up height for each panel below the timer. */
function getArtworkHeightShare(hasTasks: boolean, hasRestTip: boolean): number {
  if (hasTasks && hasRestTip) return 0.18;
  return hasTasks || hasRestTip ? 0.29 : 0.37;
}

export function RunView(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const colorIndex = useSessionValue((session) => session.colorIndex);
  const phaseIndex = useSessionValue((session) => session.phaseIndex);
  const isBreak = useSessionValue((session) => getCurrentPhase(session).kind === 'break');
  const hasTasks = useSessionValue((session) => session.tasks.length > 0);

  useKeepAwake();
  useEffect(() => {
    if (phaseIndex > 0) playSuccessHaptic();
  }, [phaseIndex]);

  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <Glow color={colorIndex === null ? colors.primary : getSubjectColor(colorIndex)} />
      <View className="px-4 pt-2">
        <RunHeader />
      </View>
      <ScrollView contentContainerClassName="grow justify-center gap-3 px-4 py-2">
        <SaveFailureNotice />
        <View className="items-center pb-1">
          <RunArtwork size={Math.min(width * 0.8, height * getArtworkHeightShare(hasTasks, isBreak))} />
          <TimerDigits />
          <PhaseCaption />
          <CycleBars />
        </View>
        {isBreak && <RestTip />}
        <RunTasks />
        <NotificationsOffNotice />
      </ScrollView>
      <RunControls />
    </View>
  );
}
