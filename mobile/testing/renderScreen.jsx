import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from '../components/ToastHost';
import { AccountProvider } from '../features/auth/AccountProvider';
import { NetworkProvider } from '../features/networks/NetworkProvider';
import { ServicesProvider } from '../services/ServicesContext';
import { hideToast } from '../utils/toast';
import { runInAct } from './testHome';

const SAFE_AREA_METRICS = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders `element` inside the network of a test `home`, without a router. */
export async function renderScreen(home, element) {
    render(
        <ServicesProvider services={home.services}>
            <GestureHandlerRootView>
                <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
                    <AccountProvider>
                        <NetworkProvider networkId={home.networkId}>{element}</NetworkProvider>
                    </AccountProvider>
                    <ToastHost />
                </SafeAreaProvider>
            </GestureHandlerRootView>
        </ServicesProvider>,
    );
    await runInAct(hideToast);
}
