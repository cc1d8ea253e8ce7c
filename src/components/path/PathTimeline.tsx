import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { getStartYear, listGaps, type PathGap } from '@/domain/eligibility';
import { useGapLabel } from '@/hooks/path/useGapLabel';
import { usePathSummary } from '@/hooks/path/usePathSummary';
import { useVerdict } from '@/hooks/verdict/useVerdict';

import { TimelineItem } from './TimelineItem';
import { YearTile } from './YearTile';

function GapItem({ gap }: { gap: PathGap }): ReactNode {
  const { t } = useTranslation('path');
  const navigation = useNavigation();
  const formatGap = useGapLabel();
  return (
    <TimelineItem marker="add" tone="incomplete" isLast={false}>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('YearEditor', { startYear: getStartYear(gap.firstLabel) })}
        className="rounded-tile border border-dashed border-outline p-4 active:opacity-70"
      >
        <Text variant="caption" color="onSurfaceVariant">
          {formatGap(gap)}
        </Text>
        <Text weight="semibold">{t('timeline.gap')}</Text>
        <Text variant="caption" color="link">
          {t('timeline.gapHint')}
        </Text>
      </Pressable>
    </TimelineItem>
  );
}

export function PathTimeline(): ReactNode {
  const summaries = usePathSummary();
  const { missingFields } = useVerdict();
  const gaps = listGaps(summaries, 0);
  return (
    <View>
      {summaries.map((summary, index) => {
        const { year, startYear, hasExamsRemaining } = summary;
        const isFirstOfLabel = summaries[index - 1]?.startYear !== startYear;
        const gap = gaps.find(({ lastLabel }) => getStartYear(lastLabel) === startYear - 1);
        return (
          <Fragment key={year.id}>
            {gap && isFirstOfLabel && <GapItem gap={gap} />}
            <TimelineItem
              marker={hasExamsRemaining ? 'hourglass-outline' : 'school-outline'}
              tone="link"
              isLast={index === summaries.length - 1}
            >
              <YearTile
                summary={summary}
                isIncomplete={missingFields.some(({ yearId }) => yearId === year.id)}
              />
            </TimelineItem>
          </Fragment>
        );
      })}
    </View>
  );
}
