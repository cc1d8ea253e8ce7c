import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useSessionRunner } from '@/contexts/RunningSessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { Subject } from '@/domain/records';
import { createSessionPlan, DEFAULT_SETUP, type SessionSetup } from '@/domain/sessions/setup';
import { useAction } from '@/hooks/app/useAction';
import { useNotificationPermission } from '@/hooks/deadlines/useNotificationPermission';
import { useLocalValue } from '@/hooks/records/useLocalValue';

import { useSetupTasks, type SetupTasks } from './useSetupTasks';
import { useSubjectOptions, type SubjectOptions } from './useSubjectOptions';

export type StudyParams = { subjectId?: string } | undefined;

interface SessionSetupForm {
  setup: SessionSetup;
  subject: Subject | undefined;
  subjectOptions: SubjectOptions;
  setupTasks: SetupTasks;
  updateSetup: (changes: Partial<SessionSetup>) => void;
  selectSubject: (subjectId: string | null) => void;
  startSession: () => void;
}

/** Starts from the choices of the last session. `linkedSubjectId`, from another screen, applies until a subject is picked. */
export function useSessionSetup(linkedSubjectId: string | undefined): SessionSetupForm {
  const navigation = useNavigation<NavigationProp<{ Study: StudyParams }>>();
  const { permission, requestPermission } = useNotificationPermission();
  const runner = useSessionRunner();
  const showToast = useShowToast();
  const [lastSetup, setLastSetup] = useLocalValue('sessionSetup', DEFAULT_SETUP);
  const [setup, setSetup] = useState(lastSetup);
  const subjectOptions = useSubjectOptions();
  const subject = subjectOptions.subjects.find(({ id }) => id === (linkedSubjectId ?? setup.subjectId));
  const setupTasks = useSetupTasks(subject, subjectOptions.subjects);

  // The callbacks keep their identity, so that a change renders only the memoised picker that shows it.
  const updateSetup = useCallback<SessionSetupForm['updateSetup']>(
    (changes) => setSetup((current) => ({ ...current, ...changes })),
    [],
  );
  const selectSubject = useCallback<SessionSetupForm['selectSubject']>(
    (subjectId) => {
      navigation.setParams({ subjectId: undefined });
      updateSetup({ subjectId });
    },
    [navigation, updateSetup],
  );

  const { run: startSession } = useAction(async () => {
    const { tasks, draft } = setupTasks;
    if (draft.error !== undefined) return showToast({ message: draft.error, isError: true });
    // Android's permission prompt sends the app to the background, so it must close before a Strict start.
    if (permission === 'undetermined') await requestPermission();

    const typedTask = draft.takeTask();
    runner.start(createSessionPlan(setup, subject, typedTask ? [...tasks, typedTask] : tasks));
    await setLastSetup({ ...setup, subjectId: subject?.id ?? null });
  });

  return { setup, subject, subjectOptions, setupTasks, updateSetup, selectSubject, startSession };
}
