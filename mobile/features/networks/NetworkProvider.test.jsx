import { fireEvent, screen } from '@testing-library/react-native';
import { Text, TextInput } from 'react-native';
import { useCloudDocuments } from '../../hooks/useCloudDocuments';
import { useNetwork } from '../../hooks/useNetwork';
import { COLLECTION_NAMES } from '../../services/networks/documentSources';
import { STALE_TIMEOUT_MS } from '../../services/session/networkList';
import { renderScreen } from '../../testing/renderScreen';
import { createTestHome, runInAct } from '../../testing/testHome';
import { ConnectionBanner } from './ConnectionBanner';

function NetworkContent() {
    return (
        <>
            <Text>canEdit={String(useNetwork().canEdit)}</Text>
            <Text>zoneCount={useCloudDocuments('zones').length}</Text>
            <TextInput aria-label="Name" />
            <ConnectionBanner />
        </>
    );
}

async function renderWithoutSnapshots(pathPattern) {
    const home = await createTestHome();
    await home.restartWithoutSnapshots(pathPattern);
    await renderScreen(home, <NetworkContent />);
    return home;
}

const isContentMounted = () => screen.queryByText(/^canEdit/) !== null;
const releaseSnapshots = (home) => runInAct(() => home.cloud.withholdSnapshots(null));

test.each([...COLLECTION_NAMES, 'users'])('mounts its children only once %s has arrived', async (name) => {
    const home = await renderWithoutSnapshots(new RegExp(name));
    expect(isContentMounted()).toBe(false);

    await releaseSnapshots(home);

    expect(screen.getByText('canEdit=true')).toBeOnTheScreen();
});

test('mounts its children from the cache at once while Firestore is silent', async () => {
    const home = await createTestHome();
    await runInAct(home.getSession().open);
    await home.addZone('Hall');
    await runInAct(() => home.restartApp(() => home.cloud.withholdSnapshots(/./)));

    await renderScreen(home, <NetworkContent />);

    expect(screen.getByText('zoneCount=1')).toBeOnTheScreen();
});

test.each([
    ['rules', false],
    ['addOns', true],
])('opens after 4 s without %s, with a notice and canEdit=%s', async (name, canEdit) => {
    await renderWithoutSnapshots(new RegExp(name));

    await runInAct(() => {}, STALE_TIMEOUT_MS);

    expect(screen.getByText('Still loading')).toBeOnTheScreen();
    expect(screen.getByText(`canEdit=${canEdit}`)).toBeOnTheScreen();
});

test('opens an incomplete network offline, and keeps typed text when the internet returns', async () => {
    const home = await renderWithoutSnapshots(/rules/);
    await runInAct(() => home.cloud.setReachable(false));
    fireEvent.changeText(screen.getByLabelText('Name'), 'Porch');

    await runInAct(() => home.cloud.setReachable(true));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Porch');
    expect(screen.getByText('canEdit=false')).toBeOnTheScreen();
});

test('waits for every zone of a member who was granted several', async () => {
    const home = await createTestHome();
    const zoneIds = [await home.addZone('Hall'), await home.addZone('Garden')];
    await home.updateMembership({ role: 'member', accessMode: 'zones', zoneIds });
    await home.restartWithoutSnapshots(new RegExp(zoneIds[1]));
    await renderScreen(home, <NetworkContent />);
    expect(isContentMounted()).toBe(false);

    await releaseSnapshots(home);

    expect(screen.getByText('zoneCount=2')).toBeOnTheScreen();
});

test('stops waiting for a collection that a narrowed grant does not cover', async () => {
    const home = await renderWithoutSnapshots(/rules/);

    await home.updateMembership({ role: 'member', accessMode: 'resources' });

    expect(isContentMounted()).toBe(true);
});

test('reports a network as unavailable only once the server has confirmed the cached list', async () => {
    const home = await createTestHome();
    await runInAct(() => home.restartApp(() => home.cloud.withholdSnapshots(/memberships/)));
    await renderScreen({ ...home, networkId: 'unknownNetwork' }, <NetworkContent />);
    expect(screen.queryByText('This network isn’t available')).toBeNull();

    await releaseSnapshots(home);

    expect(screen.getByText('This network isn’t available')).toBeOnTheScreen();
});
