import type { PlainDate } from '@/domain/calendar/plainDate';
import { blendColors } from '@/theme/color';
import type { Theme } from '@/theme/themes';
import type { ColorName } from '@/theme/tokens';

interface HeatmapLevel {
  fill: string;
  textColor: ColorName;
}

export interface HeatmapProps {
  /** One for each day of the period. */
  cells: (HeatmapLevel & { date: PlainDate; minuteCount: number })[];
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
}

/** Indexed by intensity level. The alphas skip the middle tones, on which neither text colour holds 4.5:1. */
export function getHeatmapScale({ colors }: Pick<Theme, 'colors'>): HeatmapLevel[] {
  const createFill = (alpha: number): string => blendColors(colors.link, colors.background, alpha);
  return [
    { fill: createFill(0.08), textColor: 'onSurfaceVariant' },
    { fill: createFill(0.28), textColor: 'onSurface' },
    { fill: createFill(0.5), textColor: 'onSurface' },
    { fill: createFill(0.8), textColor: 'background' },
    { fill: createFill(1), textColor: 'background' },
  ];
}
