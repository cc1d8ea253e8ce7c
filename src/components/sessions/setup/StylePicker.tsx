import { Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ArtworkThumbnail } from '@/components/artwork/ArtworkThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { CATALOGUE, type SessionTheme, type UnlockKind } from '@/domain/sessions/catalogue';
import {
  countCompletedSessions,
  getRequiredSessionCount,
  listUnlockedCodes,
} from '@/domain/sessions/unlocks';
import { useHasLargeText } from '@/hooks/app/useHasLargeText';
import { useStyleName } from '@/hooks/library/useStyleName';
import { useRecords } from '@/hooks/records/useRecords';
import { useSessionHistory } from '@/hooks/records/useSessionHistory';

import { OptionTile } from './OptionTile';

interface StylePickerProps {
  kind: UnlockKind;
  theme: SessionTheme;
  value: string;
  onChange: (styleCode: string) => void;
}

/** Mounted only while the sheet is open, because it loads the session history. */
function StyleOptions({ kind, theme, value, onChange }: StylePickerProps): ReactNode {
  const { t } = useTranslation('sessions');
  const getStyleName = useStyleName();
  const hasLargeText = useHasLargeText();
  const unlockedCodes = listUnlockedCodes(
    kind,
    countCompletedSessions(useSessionHistory()),
    useRecords('unlock'),
  );

  return (
    <View role="radiogroup" aria-label={t(`setup.styleTitles.${kind}`)} className="-m-1 flex-row flex-wrap">
      {CATALOGUE[kind].map((itemCode) => {
        const name = getStyleName({ kind, itemCode });
        const count = getRequiredSessionCount({ kind, itemCode });
        const isLocked = !unlockedCodes.includes(itemCode);
        return (
          <View key={itemCode} className={`p-1 ${hasLargeText ? 'w-full' : 'min-w-[33.3%]'}`}>
            <OptionTile
              label={isLocked ? t('setup.lockedStyle', { name, count }) : name}
              isSelected={itemCode === value}
              isDisabled={isLocked}
              onPress={() => onChange(itemCode)}
              className="px-1"
            >
              <View className={isLocked ? 'opacity-30' : ''}>
                <ArtworkThumbnail theme={theme} styleCode={itemCode} size={68} />
              </View>
              <View className="flex-row items-center gap-1">
                {isLocked && <Icon name="lock-closed" size={12} color="onSurfaceVariant" />}
                <Text
                  variant="caption"
                  weight="medium"
                  color={isLocked ? 'onSurfaceVariant' : 'onSurface'}
                  className="shrink"
                >
                  {isLocked ? t('setup.lockedAt', { count }) : name}
                </Text>
              </View>
            </OptionTile>
          </View>
        );
      })}
    </View>
  );
}

export function StylePicker({ onChange, ...options }: StylePickerProps): ReactNode {
  const { t } = useTranslation('sessions');
  const getStyleName = useStyleName();
  const [isOpen, setIsOpen] = useState(false);

  function selectStyle(styleCode: string): void {
    onChange(styleCode);
    setIsOpen(false);
  }

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsOpen(true)}
        className="min-h-11 max-w-full flex-row items-center gap-1 active:opacity-60"
      >
        <Text weight="medium" color="link" className="shrink">
          {t('setup.chooseStyle', { name: getStyleName({ kind: options.kind, itemCode: options.value }) })}
        </Text>
        <Icon name="chevron-down" size={16} color="link" />
      </Pressable>
      <Sheet isOpen={isOpen} title={t(`setup.styleTitles.${options.kind}`)} onClose={() => setIsOpen(false)}>
        <Suspense fallback={<Spinner />}>
          <StyleOptions {...options} onChange={selectStyle} />
        </Suspense>
      </Sheet>
    </>
  );
}
