import { createContext, useContext } from 'react';
import { colors } from '../constants/theme';

/** Holds `{ footer, onFooterLayout }` inside a sheet, and null elsewhere. */
export const SheetContext = createContext(null);

export function useIsInSheet() {
    return useContext(SheetContext) !== null;
}

/** Returns the background of a card or field, one step lighter than the screen or sheet that it is on. */
export function useSurfaceColor() {
    return useIsInSheet() ? colors.elevatedBackground : colors.cardBackground;
}
