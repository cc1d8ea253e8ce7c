import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExactAlarmNotice } from '@/components/deadlines/ExactAlarmNotice';
import { CommitmentPicker } from '@/components/sessions/setup/CommitmentPicker';
import { RhythmPicker } from '@/components/sessions/setup/RhythmPicker';
import { SessionPreview } from '@/components/sessions/setup/SessionPreview';
import { SubjectPicker } from '@/components/sessions/setup/SubjectPicker';
import { TaskPlanner } from '@/components/sessions/setup/TaskPlanner';
import { Button } from '@/components/ui/Button';
import { Deferred } from '@/components/ui/Deferred';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSessionSetup, type StudyParams } from '@/hooks/sessions/useSessionSetup';

export function SessionSetupScreen({ route }: StaticScreenProps<StudyParams>): ReactNode {
  const { t } = useTranslation('sessions');
  const { setup, subject, subjectOptions, setupTasks, updateSetup, selectSubject, startSession } =
    useSessionSetup(route.params?.subjectId);

  return (
    <Screen
      title={t('setup.title')}
      overline={`${t(`commitments.${setup.commitment}.name`)} · ${subject?.name ?? t('setup.noSubject')}`}
      exit="none"
      footer={
        <>
          {setup.commitment === 'strict' && (
            <Text variant="caption" color="atRisk" aria-live="polite" className="text-center">
              {t('setup.strictNotice')}
            </Text>
          )}
          <Button icon="play" label={t('setup.start')} onPress={startSession} />
        </>
      }
    >
      <ExactAlarmNotice isDismissible />
      <SessionPreview setup={setup} onChange={updateSetup} />
      <View className="gap-4">
        <RhythmPicker setup={setup} onChange={updateSetup} />
        <Deferred>
          <SubjectPicker {...subjectOptions} value={subject?.id ?? null} onChange={selectSubject} />
          <CommitmentPicker value={setup.commitment} onChange={updateSetup} />
          <TaskPlanner {...setupTasks} />
        </Deferred>
      </View>
    </Screen>
  );
}
