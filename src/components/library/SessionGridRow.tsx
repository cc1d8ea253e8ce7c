import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArtworkThumbnail } from '@/components/artwork/ArtworkThumbnail';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { capitalizeText } from '@/domain/input/text';
import type { SessionRow } from '@/domain/library/sessionRows';
import { getLocalTimes } from '@/domain/statistics/localTime';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useSubjectName } from '@/hooks/library/useSubjectName';

import { GridTile, TILE_ARTWORK_SIZE } from './GridTile';

interface SessionGridRowProps {
  row: SessionRow;
  tileWidth: number;
}

export const SessionGridRow = memo(function SessionGridRow({
  row: { group, sessions },
  tileWidth,
}: SessionGridRowProps): ReactNode {
  const { t } = useTranslation(['library', 'sessions']);
  const navigation = useNavigation();
  const { formatDate, formatDuration } = useFormatters();
  const getSubjectName = useSubjectName();

  return (
    <View className="gap-2 pb-2">
      {group && (
        <SectionTitle>
          {group.kind === 'month'
            ? capitalizeText(formatDate(group.firstDate, 'monthYear'))
            : t(`groups.${group.kind}`)}
        </SectionTitle>
      )}
      <View className="flex-row gap-2">
        {sessions.map((session) => {
          const duration = formatDuration(session.focusedMin);
          const subjectName = getSubjectName(session);
          const date = formatDate(getLocalTimes(session).date);
          return (
            <GridTile
              key={session.id}
              title={duration}
              caption={subjectName}
              label={[t(`sessions:themes.${session.theme}`), duration, subjectName, date].join(', ')}
              width={tileWidth}
              onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
            >
              <ArtworkThumbnail
                theme={session.theme}
                styleCode={session.styleCode}
                size={TILE_ARTWORK_SIZE}
              />
            </GridTile>
          );
        })}
      </View>
    </View>
  );
});
