import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import type { Drawing, LayerShape, Paint, PlaybackProps } from './drawing';

const TRANSITION = { duration: 1100, easing: Easing.inOut(Easing.cubic) };
const EMPTY_PATH = 'M0 0';
const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LayersProps {
  drawing: Drawing;
  progress: number;
}

interface AnimatedLayerProps {
  frame: DerivedValue<LayerShape[]>;
  index: number;
  paint: Paint;
}

function AnimatedLayer({ frame, index, paint }: AnimatedLayerProps): ReactElement {
  const animatedProps = useAnimatedProps(() => {
    const shape = frame.get()[index];
    return { d: shape?.d || EMPTY_PATH, opacity: shape?.opacity ?? 1 };
  });
  return <AnimatedPath {...paint} animatedProps={animatedProps} />;
}

function AnimatedLayers({ drawing: { paints, computeFrame }, progress }: LayersProps): ReactElement[] {
  const displayedProgress = useSharedValue(progress);
  useEffect(() => {
    displayedProgress.set(withTiming(progress, TRANSITION));
  }, [displayedProgress, progress]);
  const frame = useDerivedValue(() => computeFrame(displayedProgress.get()));
  return paints.map((paint, index) => (
    <AnimatedLayer key={index} frame={frame} index={index} paint={paint} />
  ));
}

/** Renders `drawing` at `progress`. Static layers are plain paths, without shared values or worklets. */
export function ProgressLayers({
  drawing,
  progress,
  isAnimated,
}: PlaybackProps & { drawing: Drawing }): ReactElement {
  const { stepCount, paints, computeFrame } = drawing;
  const steppedProgress = stepCount ? Math.floor(progress * stepCount) / stepCount : progress;
  if (isAnimated) return <AnimatedLayers drawing={drawing} progress={steppedProgress} />;
  return (
    <>
      {computeFrame(steppedProgress).map(({ d, opacity = 1 }, index) =>
        d && opacity > 0 ? <Path key={index} {...paints[index]} d={d} opacity={opacity} /> : null,
      )}
    </>
  );
}
