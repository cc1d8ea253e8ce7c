import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArtworkThumbnail } from '@/components/artwork/ArtworkThumbnail';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { UNLOCK_KIND_BY_THEME } from '@/domain/sessions/catalogue';
import { getPlannedTotalMin, getPlannedWorkMin } from '@/domain/sessions/rhythm';
import { getSetupRhythm, getSetupStyleCode, type SessionSetup } from '@/domain/sessions/setup';
import { useFormatters } from '@/hooks/app/useFormatters';

import { StylePicker } from './StylePicker';
import { ThemePicker } from './ThemePicker';

interface SessionPreviewProps {
  setup: SessionSetup;
  onChange: (changes: Partial<SessionSetup>) => void;
}

/** The planned focus time beside the chosen animation, above the theme picker. */
export const SessionPreview = memo(function SessionPreview({
  setup,
  onChange,
}: SessionPreviewProps): ReactNode {
  const { t } = useTranslation('sessions');
  const { formatDuration } = useFormatters();
  const rhythm = getSetupRhythm(setup);
  const styleKind = UNLOCK_KIND_BY_THEME[setup.theme];

  return (
    <Card tone="primary">
      <View className="flex-row flex-wrap items-center justify-center gap-x-3">
        <ArtworkThumbnail theme={setup.theme} styleCode={getSetupStyleCode(setup, setup.theme)} size={112} />
        <View className="min-w-40 shrink grow basis-40 items-start">
          <Text variant="figure">{formatDuration(getPlannedWorkMin(rhythm))}</Text>
          <Text variant="caption" color="onSurfaceVariant">
            {rhythm.cycles > 1
              ? t('setup.withBreaks', { duration: formatDuration(getPlannedTotalMin(rhythm)) })
              : t('setup.ofFocus')}
          </Text>
          {styleKind && (
            <StylePicker
              kind={styleKind}
              theme={setup.theme}
              value={setup.styleCodes[styleKind]}
              onChange={(styleCode) =>
                onChange({ styleCodes: { ...setup.styleCodes, [styleKind]: styleCode } })
              }
            />
          )}
        </View>
      </View>
      <ThemePicker value={setup.theme} styleCodes={setup.styleCodes} onChange={onChange} />
    </Card>
  );
});
