import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { listSessionRows } from '@/domain/library/sessionRows';
import type { StudySession } from '@/domain/records';
import { useToday } from '@/hooks/calendar/useToday';
import { useGridLayout } from '@/hooks/library/useGridLayout';

import { SessionGridRow } from './SessionGridRow';
import { StartSessionButton } from './StartSessionButton';

export function SessionGrid({
  sessions,
  header,
}: {
  sessions: StudySession[];
  header: ReactElement;
}): ReactNode {
  const { t } = useTranslation('library');
  const today = useToday();
  const { columnCount, tileWidth } = useGridLayout();
  const rows = useMemo(() => listSessionRows(sessions, today, columnCount), [sessions, today, columnCount]);
  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => <SessionGridRow row={item} tileWidth={tileWidth} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState illustration="library" title={t('empty.title')} message={t('empty.message')}>
          <StartSessionButton />
        </EmptyState>
      }
      // Each tile is a native SVG view, so few rows are kept mounted around the viewport.
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={5}
      contentContainerClassName="grow px-4 pb-2"
    />
  );
}
