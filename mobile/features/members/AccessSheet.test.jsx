import { grantSchema } from '@ingle/domain/documents';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { createTestHome, runInAct } from '../../testing/testHome';
import { AccessSheet } from './AccessSheet';

function pressControl(role, name) {
    return runInAct(() => fireEvent.press(screen.getByRole(role, { name })));
}

/** Opens the sheet for a grant that controls the network's one lock. */
async function renderAccessSheet() {
    const home = await createTestHome();
    const lock = await home.addDevice('lock', { name: 'Front door' });
    const savedGrant = grantSchema.parse({ resourceIds: [lock.id], canControl: true });
    const props = { savedGrant, onSave: jest.fn(), onClose: jest.fn() };
    await renderScreen(home, <AccessSheet isOpen title="Sam" saveLabel="Save" {...props} />);
    return props;
}

test('control of one device does not carry over to everything', async () => {
    const { onSave } = await renderAccessSheet();

    await pressControl('radio', 'Everything');
    await pressControl('button', 'Save');

    expect(onSave).toHaveBeenCalledWith(grantSchema.parse({ accessMode: 'all', canControl: false }));
});

test('returning from another access mode restores the chosen devices', async () => {
    const { savedGrant, onSave } = await renderAccessSheet();

    await pressControl('radio', 'Zones');
    await pressControl('radio', 'Devices');
    await pressControl('button', 'Save');

    expect(onSave).toHaveBeenCalledWith(savedGrant);
});

test('the level control does not grow, which in Yoga would leave the device name no width', async () => {
    await renderAccessSheet();

    expect(screen.getByRole('radio', { name: 'Control' })).not.toHaveStyle({ flexGrow: 1 });
});
