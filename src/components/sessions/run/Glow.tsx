import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/** A soft light of `color` behind the upper part of its parent. */
export function Glow({ color }: { color: string }): ReactNode {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <RadialGradient id="glow" cx={50} cy={28} rx={85} ry={48} r={60} gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={color} stopOpacity={0.3} />
            <Stop offset={0.5} stopColor={color} stopOpacity={0.13} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width={100} height={100} fill="url(#glow)" />
      </Svg>
    </View>
  );
}
