import { SUBJECT_COLORS } from './tokens';

/** Returns the red, green and blue channels (0 to 255) of a `#RRGGBB` colour. */
export function getChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

export function applyAlpha(color: string, alpha: number): string {
  return `rgba(${getChannels(color).join(', ')}, ${alpha})`;
}

/** Returns the opaque `#RRGGBB` colour of `foreground` drawn over `background` at `alpha`. */
export function blendColors(foreground: string, background: string, alpha: number): string {
  const backgroundChannels = getChannels(background);
  const channels = getChannels(foreground).map((channel, index) =>
    Math.round(channel * alpha + (backgroundChannels[index] ?? 0) * (1 - alpha)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function getSubjectColor(colorIndex: number): string {
  return SUBJECT_COLORS[colorIndex] ?? SUBJECT_COLORS[0];
}
