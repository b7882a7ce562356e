import { useWindowDimensions } from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 270;

/** Whether the user's text size leaves too little width for two texts side by side. */
export function useIsTextLarge() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
