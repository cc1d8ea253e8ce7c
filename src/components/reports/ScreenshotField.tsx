import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { RowText } from '@/components/ui/RowText';
import { Tile } from '@/components/ui/Tile';
import { MAX_SCREENSHOT_MEGABYTES } from '@/domain/reports/forms';
import type { ScreenshotPicker } from '@/hooks/reports/useScreenshotPicker';

const THUMBNAIL_STYLE = { width: 48, height: 72, borderRadius: 12 };

export function ScreenshotField({ picker }: { picker: ScreenshotPicker }): ReactNode {
  const { t } = useTranslation('reports');
  const limit = { max: MAX_SCREENSHOT_MEGABYTES };
  return (
    <Field
      label={t('screenshot.label')}
      hint={picker.uri === null ? t('screenshot.hint', limit) : undefined}
      error={picker.problem ? t(`screenshot.${picker.problem}`, limit) : undefined}
    >
      {picker.uri === null ? (
        <Button variant="secondary" icon="image-outline" label={t('screenshot.add')} onPress={picker.pick} />
      ) : (
        <Tile className="flex-row items-center gap-3">
          <Image source={{ uri: picker.uri }} aria-hidden style={THUMBNAIL_STYLE} />
          <RowText title={t('screenshot.attached')} subtitle={t('screenshot.privacy')} />
          <IconButton
            icon="trash-outline"
            variant="inset"
            label={t('screenshot.remove')}
            onPress={picker.remove}
          />
        </Tile>
      )}
    </Field>
  );
}
