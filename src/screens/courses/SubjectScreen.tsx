import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteSubjectButton } from '@/components/courses/DeleteSubjectButton';
import { MissingSubject } from '@/components/courses/MissingSubject';
import { ResultCard } from '@/components/courses/ResultCard';
import { TodoCard } from '@/components/courses/TodoCard';
import { WorkloadCard } from '@/components/courses/WorkloadCard';
import { Button } from '@/components/ui/Button';
import { Deferred } from '@/components/ui/Deferred';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { isOpenSubject } from '@/domain/planning/subjects';
import { useDescribeCredits } from '@/hooks/courses/useDescribeCredits';
import { useStartSession } from '@/hooks/courses/useStartSession';
import { useRecords } from '@/hooks/records/useRecords';

export function SubjectScreen({ route }: StaticScreenProps<{ subjectId: string }>): ReactNode {
  const { subjectId } = route.params;
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const startSession = useStartSession();
  const describeCredits = useDescribeCredits();
  const subject = useRecords('subject').find(({ id }) => id === subjectId);
  if (!subject) return <MissingSubject />;

  return (
    <Screen
      title={subject.name}
      overline={describeCredits(subject)}
      actions={
        <IconButton
          icon="pencil"
          label={t('subject.edit')}
          onPress={() => navigation.navigate('SubjectEditor', { subjectId })}
        />
      }
      footer={
        isOpenSubject(subject) && (
          <Button icon="play" label={t('subject.study')} onPress={() => startSession(subjectId)} />
        )
      }
    >
      <WorkloadCard subject={subject} />
      <TodoCard subjectId={subjectId} />
      <Deferred>
        <ResultCard subject={subject} />
        <DeleteSubjectButton subject={subject} />
      </Deferred>
    </Screen>
  );
}
