import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportPreview } from '@/components/courses/ImportPreview';
import { NoCurrentYear } from '@/components/courses/NoCurrentYear';
import { ProgrammeChips } from '@/components/courses/ProgrammeChips';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useShowToast } from '@/contexts/ToastContext';
import type { YearSummary } from '@/domain/eligibility';
import { MAX_COURSE_LIST_LINES } from '@/domain/planning/courseList/parseCourseList';
import { useAction } from '@/hooks/app/useAction';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useCourseImport } from '@/hooks/courses/useCourseImport';
import { useCurrentYears } from '@/hooks/courses/useCurrentYears';

function CourseImportForm({ initialSummary }: { initialSummary: YearSummary }): ReactNode {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [text, setText] = useState('');
  const [summary, setSummary] = useState(initialSummary);
  const { courseList, blockSelection, saveCourses } = useCourseImport(text, summary);
  const allowExit = useDiscardGuard(text.trim() !== '');
  const count = courseList.courses.length;

  const submit = useAction(async () => {
    await saveCourses();
    allowExit();
    navigation.goBack();
    showToast({ message: t('import.added', { count }) });
  });

  return (
    <Screen
      title={t('import.title')}
      exit="close"
      footer={
        <Button
          label={count === 0 ? t('import.submit') : t('import.submitCount', { count })}
          isDisabled={count === 0}
          isLoading={submit.isPending}
          onPress={submit.run}
        />
      }
    >
      <ProgrammeChips yearId={summary.year.id} onChange={setSummary} />
      <TextField
        label={t('import.label')}
        placeholder={t('import.placeholder')}
        hint={text === '' ? t('import.hint') : undefined}
        error={courseList.isTooLong ? t('import.tooLong', { max: MAX_COURSE_LIST_LINES }) : undefined}
        value={text}
        onChangeText={setText}
        multiline
        autoCorrect={false}
        className="h-44"
      />
      <ImportPreview courseList={courseList} blockSelection={blockSelection} />
    </Screen>
  );
}

export function CourseImportScreen(): ReactNode {
  const [summary] = useCurrentYears();
  if (summary) return <CourseImportForm initialSummary={summary} />;
  return (
    <Screen exit="close">
      <NoCurrentYear />
    </Screen>
  );
}
