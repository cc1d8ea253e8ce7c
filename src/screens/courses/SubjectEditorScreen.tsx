import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MissingSubject } from '@/components/courses/MissingSubject';
import { NoCurrentYear } from '@/components/courses/NoCurrentYear';
import { SubjectFields } from '@/components/courses/SubjectFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/ServicesContext';
import type { YearSummary } from '@/domain/eligibility';
import { selectDefaultBlock } from '@/domain/planning/listing';
import { subjectFormSchema } from '@/domain/planning/subjectForm';
import { createPlannedSubject } from '@/domain/planning/subjects';
import type { Subject } from '@/domain/records';
import { useAction } from '@/hooks/app/useAction';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useCurrentSubjects } from '@/hooks/courses/useCurrentSubjects';
import { useCurrentYears } from '@/hooks/courses/useCurrentYears';
import { useSaveSubject } from '@/hooks/courses/useSaveSubject';
import { useRecords } from '@/hooks/records/useRecords';
import { useRuleSet } from '@/hooks/records/useRuleSet';

const INITIAL_CREDITS = 5;

function SubjectForm({ subject, isNew = false }: { subject: Subject; isNew?: boolean }): ReactNode {
  const { t } = useTranslation(['courses', 'common']);
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();
  const saveSubject = useSaveSubject();
  const form = useForm({
    resolver: zodResolver(subjectFormSchema),
    defaultValues: {
      ...subject,
      priorStudyHours: subject.priorStudyHours ? formatNumber(subject.priorStudyHours) : '',
    },
  });
  const allowExit = useDiscardGuard(form.formState.isDirty);
  const submit = useAction(
    form.handleSubmit(async (values) => {
      await saveSubject(values);
      allowExit();
      navigation.goBack();
    }),
  );

  return (
    <Screen
      title={t(isNew ? 'editor.newTitle' : 'editor.editTitle')}
      exit="close"
      footer={<Button label={t('common:actions.save')} isLoading={submit.isPending} onPress={submit.run} />}
    >
      <SubjectFields form={form} isNew={isNew} />
    </Screen>
  );
}

function NewSubjectForm({ summary }: { summary: YearSummary }): ReactNode {
  const { createId } = useServices();
  const subjects = useCurrentSubjects();
  const ruleSet = useRuleSet();
  const [subject] = useState(() => {
    const curriculumBlock = selectDefaultBlock(summary, subjects, 1, ruleSet);
    const fields = { name: '', credits: INITIAL_CREDITS, examDate: null, curriculumBlock };
    return createPlannedSubject({ ...fields, id: createId(), yearId: summary.year.id }, subjects);
  });
  return <SubjectForm subject={subject} isNew />;
}

export function SubjectEditorScreen({
  route,
}: StaticScreenProps<{ subjectId?: string } | undefined>): ReactNode {
  const subjectId = route.params?.subjectId;
  const subject = useRecords('subject').find(({ id }) => id === subjectId);
  const [summary] = useCurrentYears();
  if (subjectId !== undefined) return subject ? <SubjectForm subject={subject} /> : <MissingSubject />;
  if (summary) return <NewSubjectForm summary={summary} />;
  return (
    <Screen exit="close">
      <NoCurrentYear />
    </Screen>
  );
}
