import { memo, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CUBE_STYLE_CODES, CUP_CODES, type SessionTheme } from '@/domain/sessions/catalogue';

import { BookScene } from './book/BookScene';
import { CubeScene } from './cube/CubeScene';
import { CUBE_STYLES } from './cube/cubeStyles';
import { CupScene } from './cup/CupScene';
import { CUP_STYLES } from './cup/cupStyles';
import { getPhase } from './geometry';
import { TomatoScene } from './tomato/TomatoScene';

export interface SessionArtworkProps {
  theme: SessionTheme;
  /** A code that this version does not know, such as one synced from a newer app, gives the default style. */
  styleCode?: string | null;
  /** From 0 to 1. */
  progress: number;
  size: number;
  /** Eases to each new `progress` and loops the ambient motion, unless the system reduces motion. */
  isAnimated?: boolean;
}

export const SessionArtwork = memo(function SessionArtwork({
  theme,
  styleCode,
  progress,
  size,
  isAnimated = false,
}: SessionArtworkProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const scene = { size, progress: getPhase(progress, 0, 1), isAnimated: isAnimated && !isMotionReduced };
  switch (theme) {
    case 'cube': {
      const code = CUBE_STYLE_CODES.find((candidate) => candidate === styleCode) ?? 'classic';
      return <CubeScene cubeStyle={CUBE_STYLES[code]} {...scene} />;
    }
    case 'tea':
    case 'coffee': {
      const code = CUP_CODES.find((candidate) => candidate === styleCode) ?? 'classic';
      return <CupScene drink={theme} cupStyle={CUP_STYLES[code]} {...scene} />;
    }
    case 'book':
      return <BookScene {...scene} />;
    case 'tomato':
      return <TomatoScene {...scene} />;
  }
});
