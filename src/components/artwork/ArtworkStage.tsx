import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ArtworkCanvas } from './ArtworkCanvas';

export interface Motion {
  durationMs: number;
  /** A worklet that returns the style at `phase`, which runs from 0 to 1 and repeats. */
  computeStyle: (phase: number, size: number) => Pick<ViewStyle, 'opacity' | 'transform'>;
}

interface LoopProps {
  motion: Motion;
  size: number;
  children: ReactNode;
}

function Loop({ motion: { durationMs, computeStyle }, size, children }: LoopProps): ReactElement {
  const phase = useSharedValue(0);
  useEffect(() => {
    phase.set(withRepeat(withTiming(1, { duration: durationMs, easing: Easing.linear }), -1));
    return () => cancelAnimation(phase);
  }, [durationMs, phase]);
  const style = useAnimatedStyle(() => computeStyle(phase.get(), size));
  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

interface ArtworkStageProps extends LoopProps {
  isAnimated: boolean;
  /** Shapes drawn over `children`, which follow `motion` when `isAnimated` is true. */
  moving: ReactNode;
}

/**
 * The loop runs for a whole study session, so it moves a second canvas as a view, which the compositor does
 * cheaply; animating a path would rasterise the SVG on every frame. A static scene uses a single canvas.
 */
export function ArtworkStage({
  isAnimated,
  motion,
  size,
  moving,
  children,
}: ArtworkStageProps): ReactElement {
  if (!isAnimated) {
    return (
      <ArtworkCanvas size={size}>
        {children}
        {moving}
      </ArtworkCanvas>
    );
  }
  return (
    <View style={{ width: size, height: size }}>
      <ArtworkCanvas size={size}>{children}</ArtworkCanvas>
      <Loop motion={motion} size={size}>
        <ArtworkCanvas size={size}>{moving}</ArtworkCanvas>
      </Loop>
    </View>
  );
}
