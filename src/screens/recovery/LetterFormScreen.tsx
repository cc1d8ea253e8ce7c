import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LetterStepFields } from '@/components/recovery/letter/LetterStepFields';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { listLetterSteps } from '@/domain/recovery/letter/fields';
import { useAction } from '@/hooks/app/useAction';
import { useConfirmRewrite } from '@/hooks/recovery/useLetterActions';
import { useLetterDraft, type LetterFormParams } from '@/hooks/recovery/useLetterDraft';

export function LetterFormScreen({ route }: StaticScreenProps<LetterFormParams>): ReactNode {
  const { t } = useTranslation(['recovery', 'common']);
  const navigation = useNavigation();
  const confirmRewrite = useConfirmRewrite();
  const { letter, hasChangedFields, updateFields, saveLetter } = useLetterDraft(route.params);
  const [stepIndex, setStepIndex] = useState(0);
  const steps = listLetterSteps(letter.kind);
  const step = steps[stepIndex] ?? 'sender';
  const isLastStep = stepIndex === steps.length - 1;
  const progress = t('letters.progress', { stepNumber: stepIndex + 1, stepCount: steps.length });

  const showLetter = useAction(async () => {
    await saveLetter({ discardsEdits: letter.isEdited && hasChangedFields && (await confirmRewrite()) });
    navigation.dispatch(
      route.params.letterId ? StackActions.pop() : StackActions.replace('Letter', { letterId: letter.id }),
    );
  });

  const footer = (
    <View className="flex-row items-center gap-2">
      {stepIndex > 0 && (
        <IconButton
          icon="arrow-back"
          label={t('letters.previous')}
          onPress={() => setStepIndex(stepIndex - 1)}
        />
      )}
      {isLastStep ? (
        <Button className="flex-1" label={t('letters.showLetter')} onPress={showLetter.run} />
      ) : (
        <Button
          className="flex-1"
          label={t('common:actions.continue')}
          onPress={() => setStepIndex(stepIndex + 1)}
        />
      )}
    </View>
  );
  // The key returns each step to the top of the screen.
  return (
    <Screen
      key={step}
      overline={t(`letters.kinds.${letter.kind}.title`)}
      title={t(`letters.steps.${step}`)}
      exit="close"
      actions={
        route.params.letterId !== undefined &&
        !isLastStep && (
          <IconButton icon="checkmark" label={t('letters.showLetter')} onPress={showLetter.run} />
        )
      }
      footer={footer}
    >
      <ProgressBar progress={(stepIndex + 1) / steps.length} label={progress} height={6} />
      <Text variant="caption" color="onSurfaceVariant" className="px-1">
        {progress} · {t('letters.autosave')}
      </Text>
      {letter.isEdited && stepIndex === 0 && (
        <Notice icon="create-outline" message={t('letters.editedNotice')} />
      )}
      <View className="gap-5">
        <LetterStepFields step={step} kind={letter.kind} fields={letter.fields} onChange={updateFields} />
      </View>
    </Screen>
  );
}
