import { Stack } from 'expo-router';
import { colors } from '../../constants/theme';

const SCREEN_OPTIONS = {
    headerShown: false,
    // From iOS 26, a swipe anywhere goes back by default, which competes with sliders, dials and charts.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: colors.screenBackground },
};

/** A stack whose screens draw their own headers. */
export function PlainStack({ screenLayout }) {
    return <Stack screenOptions={SCREEN_OPTIONS} screenLayout={screenLayout} />;
}
