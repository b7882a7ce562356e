import { createContext, useContext } from 'react';
import { colors } from '../constants/theme';

/** Holds `{ hasOpened, footer, onFooterLayout }` inside a sheet, and null elsewhere. */
export const SheetContext = createContext(null);

/** Returns the background of a card or field, one step lighter than the screen or sheet that it is on. */
export function useSurfaceColor() {
    return useContext(SheetContext) ? colors.elevatedBackground : colors.cardBackground;
}
