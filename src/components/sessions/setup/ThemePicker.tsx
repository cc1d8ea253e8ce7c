import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArtworkThumbnail } from '@/components/artwork/ArtworkThumbnail';
import { Text } from '@/components/ui/Text';
import { SESSION_THEMES } from '@/domain/sessions/catalogue';
import { getSetupStyleCode, type SessionSetup } from '@/domain/sessions/setup';

import { OptionTile } from './OptionTile';

interface ThemePickerProps {
  value: SessionSetup['theme'];
  styleCodes: SessionSetup['styleCodes'];
  onChange: (changes: Partial<SessionSetup>) => void;
}

export const ThemePicker = memo(function ThemePicker({
  value,
  styleCodes,
  onChange,
}: ThemePickerProps): ReactNode {
  const { t } = useTranslation('sessions');
  return (
    <View role="radiogroup" aria-label={t('setup.theme')} className="flex-row flex-wrap gap-1.5">
      {SESSION_THEMES.map((theme) => (
        <OptionTile
          key={theme}
          label={t(`themes.${theme}`)}
          isSelected={theme === value}
          onPress={() => onChange({ theme })}
          className="min-w-[17%] grow px-0.5"
        >
          <ArtworkThumbnail theme={theme} styleCode={getSetupStyleCode({ styleCodes }, theme)} size={40} />
          <Text variant="caption" color={theme === value ? 'onSurface' : 'onSurfaceVariant'}>
            {t(`themes.${theme}`)}
          </Text>
        </OptionTile>
      ))}
    </View>
  );
});
