import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../constants/theme';

/** Returns the distances that content keeps from the top and bottom edges of the screen. */
export function useScreenInsets() {
    const { top, bottom } = useSafeAreaInsets();
    return {
        top: Math.max(top + spacing.small, spacing.gutter),
        bottom: Math.max(bottom + spacing.tiny, spacing.gutter),
    };
}
