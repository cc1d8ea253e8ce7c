import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import type { YearSummary } from '@/domain/eligibility';

export function YearTile({
  summary,
  isIncomplete,
}: {
  summary: YearSummary;
  isIncomplete: boolean;
}): ReactNode {
  const { t } = useTranslation('path');
  const navigation = useNavigation();
  const { year, creditsEarned, held } = summary;
  const figures = [
    t('timeline.credits', { count: creditsEarned, enrolled: year.creditsEnrolled }),
    year.creditsRecognised > 0 && t('timeline.recognised', { count: year.creditsRecognised }),
    t('timeline.cumulative', { count: held.total }),
  ];
  const hasBadges = isIncomplete || summary.hasExamsRemaining || year.situations.length > 0;
  return (
    <Tile
      className="flex-row items-center gap-2"
      onPress={() => navigation.navigate('YearEditor', { yearId: year.id })}
    >
      <View className="flex-1 gap-0.5">
        <Text variant="caption" color="onSurfaceVariant">
          {year.label} · {t(`cycle.${year.cycle}`)}
        </Text>
        <Text variant="heading">{year.programme}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {figures.filter(Boolean).join(' · ')}
        </Text>
        {hasBadges && (
          <View className="flex-row flex-wrap gap-1.5 pt-1.5">
            {isIncomplete && <Badge label={t('timeline.incomplete')} tone="incomplete" icon="help-circle" />}
            {summary.hasExamsRemaining && (
              <Badge label={t('timeline.inProgress')} tone="atRisk" icon="time" />
            )}
            {year.situations.map((situation) => (
              <Badge key={situation} label={t(`situation.${situation}.name`)} />
            ))}
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </Tile>
  );
}
