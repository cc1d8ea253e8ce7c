import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArtworkThumbnail } from '@/components/artwork/ArtworkThumbnail';
import { SessionArtwork, type SessionArtworkProps } from '@/components/artwork/SessionArtwork';
import { IconButton } from '@/components/ui/IconButton';

const SIZE = 220;
const STEP_COUNT = 10;
const STEP_DURATION_MS = 1200;

/** The finished artwork, with a button that plays its whole animation in a few seconds. */
export function ArtworkReplay(artwork: Pick<SessionArtworkProps, 'theme' | 'styleCode'>): ReactNode {
  const { t } = useTranslation('library');
  const [stepIndex, setStepIndex] = useState<number | null>(null);
  const isPlaying = stepIndex !== null;

  useEffect(() => {
    if (stepIndex === null) return;
    const timeout = setTimeout(
      () => setStepIndex(stepIndex > STEP_COUNT ? null : stepIndex + 1),
      STEP_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [stepIndex]);

  return (
    <View className="items-center">
      {isPlaying ? (
        <SessionArtwork {...artwork} progress={stepIndex / STEP_COUNT} size={SIZE} isAnimated />
      ) : (
        <ArtworkThumbnail {...artwork} size={SIZE} isAnimated />
      )}
      <View className="absolute bottom-0 right-0">
        <IconButton
          icon={isPlaying ? 'stop' : 'play'}
          label={t(isPlaying ? 'detail.stop' : 'detail.replay')}
          onPress={() => setStepIndex(isPlaying ? null : 0)}
        />
      </View>
    </View>
  );
}
