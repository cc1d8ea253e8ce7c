import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnlockProgressCard } from '@/components/library/UnlockProgressCard';
import { SessionResult } from '@/components/sessions/summary/SessionResult';
import { UnlockCard } from '@/components/sessions/summary/UnlockCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { EndReason } from '@/domain/sessions/runningSession';
import { countCompletedSessions, listItemsUnlockedAt } from '@/domain/sessions/unlocks';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { useSessionHistory } from '@/hooks/records/useSessionHistory';
import { useUnlockRecording } from '@/hooks/sessions/useUnlockRecording';
import { playSuccessHaptic } from '@/services/device/haptics';

export function SessionSummaryScreen({
  route,
}: StaticScreenProps<{ sessionId: string; endReason?: EndReason }>): ReactNode {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const sessions = useSessionHistory();
  const session = sessions.find(({ id }) => id === route.params.sessionId);
  const isCompleted = session?.status === 'completed';
  // Read once, so that a session arriving from another device does not remove the unlock from the screen.
  const [completedCount] = useState(() => countCompletedSessions(sessions));
  const earnedItems = isCompleted ? listItemsUnlockedAt(completedCount) : [];
  const recordedItems = useUnlockRecording(completedCount);
  const unlockedItems = earnedItems.length > 0 ? earnedItems : recordedItems;
  const hasUnlocked = unlockedItems.length > 0;

  useEffect(() => {
    if (isCompleted) playSuccessHaptic();
  }, [isCompleted]);

  function openLibrary(): void {
    navigation.navigate(
      'Tabs',
      { screen: 'Library', params: { tab: hasUnlocked ? 'styles' : 'sessions' } },
      { pop: true },
    );
  }

  return (
    <Screen
      exit="close"
      overline={session?.subjectName ?? undefined}
      footer={
        <>
          <Button label={t('summary.openLibrary')} onPress={openLibrary} />
          {/* At large sizes a second button would hide the summary, and closing leads to the tabs too. */}
          {!hasLargeText && (
            <Button
              variant="ghost"
              label={t('summary.newSession')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Study' }, { pop: true })}
            />
          )}
        </>
      }
    >
      {session ? (
        <View className="grow justify-center gap-3">
          <SessionResult
            session={session}
            hasLeftApp={route.params.endReason === 'left'}
            artworkSize={hasUnlocked ? 130 : 220}
          />
          {hasUnlocked ? (
            <UnlockCard items={unlockedItems} completedCount={completedCount} />
          ) : (
            <UnlockProgressCard completedCount={completedCount} />
          )}
        </View>
      ) : (
        <EmptyState illustration="library" title={t('summary.missing')} />
      )}
    </Screen>
  );
}
