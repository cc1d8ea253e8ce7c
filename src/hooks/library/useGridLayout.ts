import { useWindowDimensions } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { SCREEN_MARGIN } from '@/theme/tokens';

const TILE_GAP = 8;
const MIN_TILE_WIDTH = 88;
const PREFERRED_TILE_WIDTH = 112;

/** As many columns as fit, fewer with large text, and never fewer than two. */
export function useGridLayout(): { columnCount: number; tileWidth: number } {
  const { width } = useWindowDimensions();
  const fontScale = useServices().getFontScale();
  const rowWidth = width - 2 * SCREEN_MARGIN + TILE_GAP;
  const fittingCount = Math.floor(rowWidth / (MIN_TILE_WIDTH * fontScale + TILE_GAP));
  const preferredCount = Math.max(3, Math.floor(rowWidth / (PREFERRED_TILE_WIDTH + TILE_GAP)));
  const columnCount = Math.max(2, Math.min(fittingCount, preferredCount));
  return { columnCount, tileWidth: Math.floor(rowWidth / columnCount - TILE_GAP) };
}
