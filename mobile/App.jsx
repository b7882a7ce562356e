import { ExpoRoot } from 'expo-router';
import { ServicesProvider } from './services/ServicesContext';

const routeContext = require.context('./app');

export function App({ services }) {
    return (
        <ServicesProvider services={services}>
            <ExpoRoot context={routeContext} />
        </ServicesProvider>
    );
}
