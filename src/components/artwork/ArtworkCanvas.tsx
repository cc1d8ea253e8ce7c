import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface ArtworkCanvasProps {
  size: number;
  children: ReactNode;
}

/** A square drawing surface of 200 × 200 units. Artwork is decorative, so screen readers skip it. */
export function ArtworkCanvas({ size, children }: ArtworkCanvasProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        {children}
      </Svg>
    </View>
  );
}
