import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { MilestoneResult } from '@/domain/eligibility';
import type { Tone } from '@/theme/tokens';

const MAX_INSET_FONT_SCALE = 1.1;
const WIDTH = 224;
const STROKE_WIDTH = 18;
const RADIUS = (WIDTH - STROKE_WIDTH) / 2;
const HEIGHT = RADIUS + STROKE_WIDTH;
const ARC_LENGTH = Math.PI * RADIUS;
const ARC_PATH = `M ${STROKE_WIDTH / 2} ${WIDTH / 2} a ${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`;

export function CreditGauge({ milestone, tone }: { milestone: MilestoneResult; tone: Tone }): ReactNode {
  const { t } = useTranslation('verdict');
  const { colors, fills } = useTheme();
  const { scope, creditsCounted: count, creditsRequired: required } = milestone;
  // "38 / 1" would read as an error, so a surplus names the requirement in the caption.
  const isExceeded = count > required;
  const unit = t(`unit.${scope}`, { count: isExceeded ? count : required });
  const caption = (
    <Text variant="caption" color="onSurfaceVariant" className="min-h-6 text-center">
      {isExceeded ? t('home.required', { unit, required }) : unit}
    </Text>
  );
  // Enlarged text does not fit under the arc.
  const isCaptionOutside = useServices().getFontScale() > MAX_INSET_FONT_SCALE;
  return (
    <View
      accessible
      role="img"
      aria-label={t('home.gauge', { credits: t(`scope.${scope}`, { count }), required })}
      className="items-center"
    >
      <View style={{ width: WIDTH, height: HEIGHT }}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path
            d={ARC_PATH}
            fill="none"
            stroke={colors.track}
            strokeWidth={STROKE_WIDTH - 4}
            strokeLinecap="round"
          />
          {count > 0 && (
            <Path
              d={ARC_PATH}
              fill="none"
              stroke={fills[tone]}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[ARC_LENGTH * Math.min(count / required, 1), 2 * ARC_LENGTH]}
            />
          )}
        </Svg>
        <View className="absolute inset-x-6 bottom-0 items-center">
          <View className="-mb-1.5 flex-row items-baseline gap-1">
            <Text variant="figure">{count}</Text>
            {!isExceeded && (
              <Text variant="heading" weight="regular" color="onSurfaceVariant">
                / {required}
              </Text>
            )}
          </View>
          {!isCaptionOutside && caption}
        </View>
      </View>
      {isCaptionOutside && caption}
    </View>
  );
}
