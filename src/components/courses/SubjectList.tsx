import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Deferred } from '@/components/ui/Deferred';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { usePriorities } from '@/hooks/courses/usePriorities';
import { useCurrentWorkloads, type SubjectWorkload } from '@/hooks/courses/useWorkloads';
import { useRecords } from '@/hooks/records/useRecords';

import { ListingWarnings } from './ListingWarnings';
import { SubjectTile } from './SubjectTile';
import { WeekCard } from './WeekCard';

/** About as many tiles as fit on screen below the week card. */
const INITIAL_TILE_COUNT = 3;

export function SubjectList(): ReactNode {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const workloads = useCurrentWorkloads();
  const priorities = usePriorities();
  const openTodos = useRecords('todo').filter(({ done }) => !done);
  const openWorkloads = workloads.filter(({ state }) => state !== 'closed');
  const closedWorkloads = workloads.filter(({ state }) => state === 'closed');

  function renderTile(workload: SubjectWorkload): ReactNode {
    const { id } = workload.subject;
    return (
      <SubjectTile
        key={id}
        {...workload}
        openTodoCount={openTodos.filter(({ subjectId }) => subjectId === id).length}
        isRequired={priorities.some(({ subject, isRequired }) => isRequired && subject.id === id)}
      />
    );
  }

  return (
    <>
      <ListingWarnings />
      <WeekCard workloads={workloads} priorities={priorities} />
      {openWorkloads.slice(0, INITIAL_TILE_COUNT).map(renderTile)}
      <Deferred>
        {openWorkloads.slice(INITIAL_TILE_COUNT).map(renderTile)}
        {closedWorkloads.length > 0 && <SectionTitle>{t('finished')}</SectionTitle>}
        {closedWorkloads.map(renderTile)}
        <View className="flex-row flex-wrap gap-2">
          <Chip
            icon="clipboard-outline"
            label={t('paste')}
            onPress={() => navigation.navigate('CourseImport')}
          />
          <Chip icon="sparkles" label={t('whatIf')} onPress={() => navigation.navigate('WhatIf')} />
        </View>
      </Deferred>
    </>
  );
}
