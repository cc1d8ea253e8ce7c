import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/domain/records';
import { localizedTextSchema } from '@/domain/rules/entryForm';
import { CHANGE_NOTE_FIELD } from '@/domain/rules/fields';
import { countStatusChanges } from '@/domain/rules/impact';
import { toEntry, toText, type RuleValue } from '@/domain/rules/values';
import type { RuleWording } from '@/domain/rules/wording';
import { useChangeNote, type ChangeNote } from '@/hooks/admin/useChangeNote';
import { useReportFailure } from '@/hooks/app/useAction';

import { describeFailure } from '../describeFailure';
import { LocalizedControl } from '../form/LocalizedControl';

const formSchema = z.object({ changeNote: localizedTextSchema });

interface PublishSheetProps {
  version: number;
  impact: Schemas['ImpactPreview'];
  wording: RuleWording;
  isPending: boolean;
  error: Error | null;
  onPublish: (changeNote: ChangeNote) => void;
  onClose: () => void;
}

export function PublishSheet({
  version,
  impact,
  wording,
  isPending,
  error,
  onPublish,
  onClose,
}: PublishSheetProps): ReactNode {
  const { t } = useTranslation('admin');
  const [storedNote, setStoredNote] = useChangeNote();
  const reportFailure = useReportFailure();
  const { control, handleSubmit } = useForm({
    defaultValues: { changeNote: storedNote },
    resolver: zodResolver(formSchema),
  });
  const { field, fieldState } = useController({ control, name: 'changeNote' });

  function changeNote(value: RuleValue): void {
    const note = { fr: toText(toEntry(value).fr), en: toText(toEntry(value).en) };
    field.onChange(note);
    setStoredNote(note).catch(reportFailure);
  }

  const footer = (
    <>
      {error && (
        <Text color="notEligible" role="alert">
          {describeFailure(error, t)}
        </Text>
      )}
      <Button
        label={t('publish.confirm')}
        isLoading={isPending}
        onPress={() => void handleSubmit((values) => onPublish(values.changeNote))()}
      />
    </>
  );

  return (
    <Sheet isOpen title={t('publish.title', { version })} onClose={onClose} footer={footer}>
      <Text color="onSurfaceVariant" className="px-1">
        {t('publish.message')}{' '}
        {impact.isFinished
          ? t('publish.emails', { count: countStatusChanges(impact) })
          : t('publish.impactUnknown')}
      </Text>
      <LocalizedControl
        field={CHANGE_NOTE_FIELD}
        label={wording.getFieldLabel(CHANGE_NOTE_FIELD.name)}
        value={field.value}
        onChange={changeNote}
        error={fieldState.error}
        wording={wording}
      />
    </Sheet>
  );
}
