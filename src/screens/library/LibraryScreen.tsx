import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SessionGrid } from '@/components/library/SessionGrid';
import { StyleGrid } from '@/components/library/StyleGrid';
import { UnlockProgressCard } from '@/components/library/UnlockProgressCard';
import { UnlockCard } from '@/components/sessions/summary/UnlockCard';
import { Screen } from '@/components/ui/Screen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { countCompletedSessions } from '@/domain/sessions/unlocks';
import { useSessionHistory } from '@/hooks/records/useSessionHistory';
import { useUnlockRecording } from '@/hooks/sessions/useUnlockRecording';

const TABS = ['sessions', 'styles'] as const;

type LibraryScreenProps = StaticScreenProps<{ tab?: (typeof TABS)[number] } | undefined>;

export function LibraryScreen({ route }: LibraryScreenProps): ReactNode {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const sessions = useSessionHistory();
  const completedCount = countCompletedSessions(sessions);
  const tab = route.params?.tab === 'styles' ? 'styles' : 'sessions';
  const unlockedItems = useUnlockRecording(completedCount);

  const header = (
    <View className="gap-3 pb-1">
      {unlockedItems.length > 0 && <UnlockCard items={unlockedItems} completedCount={completedCount} />}
      <UnlockProgressCard completedCount={completedCount} />
      <SegmentedTabs
        label={t('title')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={(value) => navigation.navigate('Tabs', { screen: 'Library', params: { tab: value } })}
      />
    </View>
  );

  return (
    <Screen
      title={t('title')}
      overline={t('completedCount', { count: completedCount })}
      exit="none"
      isScrollable={false}
    >
      {tab === 'sessions' ? (
        <SessionGrid sessions={sessions} header={header} />
      ) : (
        <StyleGrid completedCount={completedCount} header={header} />
      )}
    </Screen>
  );
}
