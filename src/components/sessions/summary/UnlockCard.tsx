import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { ArtworkThumbnail } from '@/components/artwork/ArtworkThumbnail';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { CatalogueItem } from '@/domain/sessions/unlocks';
import { useStyleName } from '@/hooks/library/useStyleName';
import { MOTION_DURATION_MS } from '@/theme/tokens';

interface UnlockCardProps {
  items: CatalogueItem[];
  completedCount: number;
}

/** The new styles appear one after the other, once the session's own artwork is in place. */
export function UnlockCard({ items, completedCount }: UnlockCardProps): ReactNode {
  const { t } = useTranslation('sessions');
  const getStyleName = useStyleName();
  return (
    <Card tone="atRisk" className="items-center">
      <Badge icon="sparkles" tone="atRisk" size="large" label={t('summary.unlockTitle')} />
      <View className="flex-row flex-wrap justify-evenly self-stretch">
        {items.map((item, index) => (
          <View key={item.kind} accessible className="items-center">
            <Animated.View
              entering={ZoomIn.duration(MOTION_DURATION_MS).delay((index + 2) * MOTION_DURATION_MS)}
            >
              <ArtworkThumbnail
                theme={item.kind === 'cup' ? 'tea' : 'cube'}
                styleCode={item.itemCode}
                size={112}
              />
            </Animated.View>
            <Text weight="semibold">{getStyleName(item)}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {t(`summary.unlockKinds.${item.kind}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="onSurfaceVariant" className="text-center">
        {t('summary.unlockBody', { count: completedCount })}
      </Text>
    </Card>
  );
}
