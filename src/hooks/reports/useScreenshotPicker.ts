import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/ServicesContext';
import { findScreenshotProblem, type ScreenshotProblem } from '@/domain/reports/forms';
import { useAction } from '@/hooks/app/useAction';

export interface ScreenshotPicker {
  uri: string | null;
  problem: ScreenshotProblem | null;
  pick: () => void;
  remove: () => void;
  /** Call it once a queued report owns the file, which is otherwise deleted with the form. */
  releaseFile: () => void;
}

export function useScreenshotPicker(): ScreenshotPicker {
  const { t } = useTranslation('reports');
  const { attachments } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  const [problem, setProblem] = useState<ScreenshotProblem | null>(null);
  const isReleased = useRef(false);

  useEffect(
    () => () => {
      if (uri !== null && !isReleased.current) void attachments.deleteFile(uri);
    },
    [attachments, uri],
  );

  const { run: pick } = useAction(async () => {
    const image = await attachments.pickImage();
    if (!image) return;
    const imageProblem = findScreenshotProblem(image);
    setProblem(imageProblem);
    if (imageProblem) await attachments.deleteFile(image.uri);
    else setUri(image.uri);
  }, t('screenshot.pickFailure'));

  return {
    uri,
    problem,
    pick,
    remove: () => setUri(null),
    releaseFile() {
      isReleased.current = true;
    },
  };
}
