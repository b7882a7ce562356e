import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_WITH_ICONS = 190;

/** Whether the user's text size leaves too little width for a long word beside a decorative icon. */
export function useIsTextExtraLarge() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_WIDTH_WITH_ICONS;
}
