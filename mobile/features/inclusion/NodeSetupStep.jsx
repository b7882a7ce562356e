import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { announceAddedDevice } from '../add-device/addedDevice';
import { NameAndZoneForm } from '../add-device/NameAndZoneForm';
import { describeNode, getModelName } from './describeNode';
import { useRadioRequest } from './useRadioRequest';

export function NodeSetupStep({ radio, node, disabledReason, onAdded, onRemove }) {
    const sendRadioRequest = useRadioRequest(radio);
    const description = describeNode(node);

    async function addDevice({ name, zoneId }) {
        await sendRadioRequest('setUpNode', { address: node.address, name, zoneId });
        announceAddedDevice(name);
        onAdded(zoneId);
    }

    return (
        <>
            <ListGroup>
                <ListRow {...description} title={getModelName(node) || description.title} />
            </ListGroup>
            <NameAndZoneForm initialName={description.title} disabledReason={disabledReason} onSubmit={addDevice} />
            <Button label="Remove this device" variant="destructiveText" onPress={() => onRemove(node)} />
        </>
    );
}
