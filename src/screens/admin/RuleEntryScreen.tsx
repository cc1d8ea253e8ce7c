import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormField } from '@/components/admin/form/FormField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/contexts/ConfirmContext';
import { getSection } from '@/domain/rules/sections';
import { useEntryForm, type EntryFormParams } from '@/hooks/admin/useEntryForm';
import { useRuleDraft } from '@/hooks/admin/useRuleDraft';
import { useRuleWording } from '@/hooks/admin/useRuleWording';
import { useAction } from '@/hooks/app/useAction';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';

export function RuleEntryScreen({ route }: StaticScreenProps<EntryFormParams>): ReactNode {
  const { section } = route.params;
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const wording = useRuleWording(useRuleDraft().draft.content);
  const { form, fields, original, saveEntry, deleteEntry } = useEntryForm(route.params);
  const { isDirty, errors } = form.formState;
  const allowExit = useDiscardGuard(isDirty);
  const { isClosed, keyName } = getSection(section);
  const title = original ? wording.getEntryTitle(section, original) : wording.getListLabel(section, 'add');

  async function closeAfter(write: Promise<void>): Promise<void> {
    await write;
    allowExit();
    navigation.goBack();
  }

  const save = useAction(() => form.handleSubmit((entry) => closeAfter(saveEntry(entry)))());
  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: t('form.deleteTitle', { title }),
      message: t('form.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await closeAfter(deleteEntry());
  });

  const footer = (
    <>
      {Object.keys(errors).length > 0 && (
        <Text variant="caption" color="notEligible" role="alert" numberOfLines={2} className="text-center">
          {t('form.hasErrors', {
            fields: Object.keys(errors)
              .map((name) => wording.getFieldLabel(name))
              .join(', '),
          })}
        </Text>
      )}
      <Button label={t('form.save')} isLoading={save.isPending} onPress={save.run} />
    </>
  );

  return (
    <Screen
      title={title}
      overline={original && keyName ? wording.getEntryLocation(section, original) : undefined}
      exit="close"
      footer={footer}
    >
      <View className="gap-4">
        {keyName === null && (
          <Text color="onSurfaceVariant" className="px-1">
            {t(`sections.${section}.help`)}
          </Text>
        )}
        {fields.map((field) => (
          <FormField key={field.name} control={form.control} field={field} wording={wording} />
        ))}
        {original && !isClosed && (
          <Button variant="danger" icon="trash-outline" label={t('form.delete')} onPress={remove.run} />
        )}
      </View>
    </Screen>
  );
}
