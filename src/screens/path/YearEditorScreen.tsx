import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { YearEditorForm } from '@/components/path/YearEditorForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useVerdictInput } from '@/hooks/verdict/useVerdictInput';

type YearEditorScreenProps = StaticScreenProps<{ yearId?: string; startYear?: number } | undefined>;

export function YearEditorScreen({ route }: YearEditorScreenProps): ReactNode {
  const { t } = useTranslation('path');
  const { yearId, startYear } = route.params ?? {};
  const { years } = useVerdictInput();
  // Read once, so that a sync or a deletion never replaces a form that is being edited.
  const [existingYear] = useState(() => years.find(({ id }) => id === yearId));

  if (yearId !== undefined && !existingYear) {
    return (
      <Screen title={t('editor.editTitle')} exit="close">
        <EmptyState illustration="path" title={t('editor.notFound')} />
      </Screen>
    );
  }
  return <YearEditorForm existingYear={existingYear} startYear={startYear} />;
}
