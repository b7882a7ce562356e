import { DarkTheme, ThemeProvider } from 'expo-router';
import { SheetProvider } from '../../components/SheetProvider';
import { colors } from '../../constants/theme';
import { AlertNotifier } from '../alerts/AlertNotifier';
import { AccountProvider } from '../auth/AccountProvider';
import { PUBLIC_ROUTE_NAMES, useSignInRedirect } from '../auth/useSignInRedirect';
import { PlainStack } from './PlainStack';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.screenBackground } };

/** Every route needs an account unless it is listed as public. */
function renderScreenLayout({ route, children }) {
    const screen = <SheetProvider>{children}</SheetProvider>;
    return PUBLIC_ROUTE_NAMES.includes(route.name) ? screen : <AccountProvider>{screen}</AccountProvider>;
}

export function RootNavigator({ account }) {
    useSignInRedirect(account);

    return (
        <ThemeProvider value={NAVIGATION_THEME}>
            <PlainStack screenLayout={renderScreenLayout} />
            <AccountProvider>
                <AlertNotifier />
            </AccountProvider>
        </ThemeProvider>
    );
}
