import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ArtworkThumbnail } from '@/components/artwork/ArtworkThumbnail';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { CATALOGUE, UNLOCK_KINDS, type UnlockKind } from '@/domain/sessions/catalogue';
import { getRequiredSessionCount, listUnlockedCodes, type CatalogueItem } from '@/domain/sessions/unlocks';
import { useGridLayout } from '@/hooks/library/useGridLayout';
import { useStyleName } from '@/hooks/library/useStyleName';
import { useRecords } from '@/hooks/records/useRecords';

import { ArtworkReplay } from './ArtworkReplay';
import { GridTile, TILE_ARTWORK_SIZE } from './GridTile';

const PREVIEW_THEMES = { cube_style: 'cube', cup: 'coffee' } as const;

export function StyleGrid({
  completedCount,
  header,
}: {
  completedCount: number;
  header: ReactElement;
}): ReactNode {
  const { t } = useTranslation('library');
  const unlocks = useRecords('unlock');
  const getStyleName = useStyleName();
  const { tileWidth } = useGridLayout();
  const [preview, setPreview] = useState<(CatalogueItem & { title: string; status: string }) | null>(null);

  function renderKind(kind: UnlockKind): ReactNode {
    const unlockedCodes = listUnlockedCodes(kind, completedCount, unlocks);
    return (
      <View key={kind} className="gap-2 pb-2">
        <SectionTitle>
          {t(`kinds.${kind}`, { unlocked: unlockedCodes.length, total: CATALOGUE[kind].length })}
        </SectionTitle>
        <View className="flex-row flex-wrap gap-2">
          {CATALOGUE[kind].map((itemCode) => {
            const name = getStyleName({ kind, itemCode });
            const count = getRequiredSessionCount({ kind, itemCode });
            const isLocked = !unlockedCodes.includes(itemCode);
            const title = t(`styleLabels.${kind}`, { name });
            const status = isLocked ? t('lockedLabel', { count }) : t('unlocked');
            return (
              <GridTile
                key={itemCode}
                title={name}
                caption={isLocked ? t('lockedUntil', { count }) : status}
                label={`${title}, ${status}`}
                width={tileWidth}
                isLocked={isLocked}
                onPress={() => setPreview({ kind, itemCode, title, status })}
              >
                <ArtworkThumbnail
                  theme={PREVIEW_THEMES[kind]}
                  styleCode={itemCode}
                  size={TILE_ARTWORK_SIZE}
                />
              </GridTile>
            );
          })}
        </View>
      </View>
    );
  }

  return (
    <>
      <ScrollView contentContainerClassName="px-4 pb-2">
        {header}
        {UNLOCK_KINDS.map(renderKind)}
      </ScrollView>
      {preview && (
        <Sheet isOpen title={preview.title} onClose={() => setPreview(null)}>
          <ArtworkReplay theme={PREVIEW_THEMES[preview.kind]} styleCode={preview.itemCode} />
          <Text color="onSurfaceVariant" className="text-center">
            {preview.status}
          </Text>
        </Sheet>
      )}
    </>
  );
}
