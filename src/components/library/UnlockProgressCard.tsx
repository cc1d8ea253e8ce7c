import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArtworkThumbnail } from '@/components/artwork/ArtworkThumbnail';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { getUnlockProgress, SESSIONS_PER_UNLOCK } from '@/domain/sessions/unlocks';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { useStyleName } from '@/hooks/library/useStyleName';

export function UnlockProgressCard({ completedCount }: { completedCount: number }): ReactNode {
  const { t } = useTranslation('library');
  const hasLargeText = useHasLargeText();
  const getStyleName = useStyleName();
  const { completedInStepCount, remainingCount, nextItems } = getUnlockProgress(completedCount);
  const cube = nextItems.find(({ kind }) => kind === 'cube_style');
  const cup = nextItems.find(({ kind }) => kind === 'cup');

  return (
    <Card tone="primary">
      <View className={`items-center gap-3 ${hasLargeText ? 'flex-col' : 'flex-row'}`}>
        <View className="h-20 w-24">
          <ArtworkThumbnail theme="cube" styleCode={cube?.itemCode ?? 'gold'} size={72} />
          <View className="absolute -bottom-1 -right-1">
            <ArtworkThumbnail theme="tea" styleCode={cup?.itemCode ?? 'gold'} size={60} />
          </View>
        </View>
        <View accessible className={hasLargeText ? 'self-stretch' : 'flex-1'}>
          <Text weight="semibold">
            {cube && cup ? t('unlock.remaining', { count: remainingCount }) : t('unlock.complete')}
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {cube && cup
              ? t('unlock.next', { cube: getStyleName(cube), cup: getStyleName(cup) })
              : t('unlock.nextCount', { total: completedCount + remainingCount })}
          </Text>
          <View className="flex-row gap-1 pt-2">
            {Array.from({ length: SESSIONS_PER_UNLOCK }, (_, index) => (
              <View
                key={index}
                className={`h-2 flex-1 rounded-full ${index < completedInStepCount ? 'bg-link' : 'bg-track'}`}
              />
            ))}
          </View>
        </View>
      </View>
    </Card>
  );
}
