import { useServices } from '@/contexts/ServicesContext';

const LARGE_FONT_SCALE = 1.4;

/** Whether the system text size is so large that a row must give its decorations' width to its text. */
export function useHasLargeText(): boolean {
  return useServices().getFontScale() >= LARGE_FONT_SCALE;
}
