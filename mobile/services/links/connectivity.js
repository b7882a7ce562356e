import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand';
import { createReferenceCounter } from '../scheduling';

// iOS reports 'inactive' during a system prompt such as Face ID, which must not close any link.
const isForegroundState = (appState) => appState !== 'background';

export function hasNetworkChanged({ networkType, isInternetReachable }, previous) {
    return networkType !== previous.networkType || isInternetReachable !== previous.isInternetReachable;
}

/** Tracks the app state, the phone's network and, while `retainDiscovery()` is held, the services that mDNS finds. */
export function createConnectivity(discovery) {
    const store = createStore(() => ({
        isForeground: isForegroundState(AppState.currentState),
        networkType: NetworkStateType.UNKNOWN,
        // Only a hint: iOS reports true on any network, and Android false where its probe is blocked.
        isInternetReachable: true,
        // Increments whenever a failed connection is worth retrying at once.
        hintCount: 0,
        discoveredServices: [],
        isPermissionDenied: false,
    }));
    let stopBrowsing = null;

    const listOtherServices = (id) => store.getState().discoveredServices.filter((service) => service.id !== id);

    /** iOS also reports a denial while its permission prompt is open, which a discovered service disproves. */
    function addService(service) {
        store.setState({ discoveredServices: [...listOtherServices(service.id), service], isPermissionDenied: false });
    }

    function setBrowsing(isBrowsing) {
        stopBrowsing?.();
        stopBrowsing = null;
        if (isBrowsing) {
            store.setState({ discoveredServices: [], isPermissionDenied: false });
            stopBrowsing = discovery.browse({
                onService: addService,
                onServiceLost: (id) => store.setState({ discoveredServices: listOtherServices(id) }),
                onPermissionDenied: () => store.setState({ isPermissionDenied: true }),
            });
        }
    }

    /** Restarts discovery, which also checks the permission again, and makes every link retry now. */
    function refreshConnections() {
        setBrowsing(stopBrowsing !== null);
        store.setState(({ hintCount }) => ({ hintCount: hintCount + 1 }));
    }

    function handleAppState(appState) {
        const isForeground = isForegroundState(appState);
        const previous = store.getState();
        if (isForeground && (!previous.isForeground || previous.isPermissionDenied)) {
            refreshConnections();
        }
        store.setState({ isForeground });
    }

    function saveNetworkState({ type, isInternetReachable }) {
        store.setState({ networkType: type, isInternetReachable });
    }

    /** Android repeats an unchanged state whenever the signal strength changes, which must not restart discovery. */
    function handleNetworkState(networkState) {
        const previous = store.getState();
        saveNetworkState(networkState);
        if (hasNetworkChanged(store.getState(), previous)) {
            refreshConnections();
        }
    }

    const subscriptions = [
        AppState.addEventListener('change', handleAppState),
        addNetworkStateListener(handleNetworkState),
    ];
    getNetworkStateAsync().then(saveNetworkState, console.warn);

    return {
        store,
        refresh: refreshConnections,
        retainDiscovery: createReferenceCounter(setBrowsing),
        stop() {
            subscriptions.forEach((subscription) => subscription.remove());
            setBrowsing(false);
        },
    };
}
