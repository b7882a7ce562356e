import { clampNumber } from '@ingle/domain/numbers';
import { useWindowDimensions } from 'react-native';
import { spacing } from '../constants/theme';

const TABLET_COLUMN_WIDTH = 230;

/** Returns 2 on a phone and 3 or 4 on a tablet, or fewer where the text size leaves less than `minItemWidth`. */
export function useColumnCount(minItemWidth = 125) {
    const { width, fontScale } = useWindowDimensions();
    const contentWidth = width - 2 * spacing.gutter;
    const preferredCount = clampNumber(Math.floor(contentWidth / TABLET_COLUMN_WIDTH), 2, 4);
    return clampNumber(Math.floor(contentWidth / (minItemWidth * fontScale)), 1, preferredCount);
}
