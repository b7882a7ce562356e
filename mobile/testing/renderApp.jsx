import path from 'node:path';
import { ExpoRoot } from 'expo-router';
import { getMockContext, render } from 'expo-router/testing-library';
import { ServicesProvider } from '../services/ServicesContext';
import { hideToast } from '../utils/toast';
import { runInAct } from './testHome';

const ROUTE_DIRECTORY = path.join(__dirname, '../app');

/**
 * Renders the whole app of a test `phone` at `location`.
 * `renderRouter` would install new fake timers, and so drop those of a hub that is already running.
 */
export async function renderApp(phone, location = '/') {
    render(
        <ServicesProvider services={phone.services}>
            <ExpoRoot context={getMockContext(ROUTE_DIRECTORY)} location={location} />
        </ServicesProvider>,
    );
    await runInAct(hideToast);
}
