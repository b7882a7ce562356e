import { captureActions } from '@ingle/domain/scenes/captureActions';
import { View } from 'react-native';
import { Camera } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { colors } from '../../constants/theme';
import { useSheet } from '../../hooks/useSheet';
import { getActiveColour } from '../devices/colourNames';
import { ResourcePickerSheet } from '../devices/ResourcePickerSheet';
import { useThermostatOutputIds } from './actions/useThermostatOutputIds';

function captureResource(resource) {
    return captureActions(resource, getActiveColour(resource).temperatureK ? 'temperatureK' : 'hex');
}

/** Fills a scene from devices as they are now. Unticking a device restores the actions that it had before. */
export function CurrentStateRow({ actions, onChange }) {
    const outputIds = useThermostatOutputIds();
    const sheet = useSheet();
    const { originalActions, capturedIds = [] } = sheet.value ?? {};

    function toggleResource(resource) {
        const isOwnAction = ({ resourceId }) => resourceId === resource.id;
        const otherActions = actions.filter((action) => !isOwnAction(action));
        if (capturedIds.includes(resource.id)) {
            onChange([...otherActions, ...originalActions.filter(isOwnAction)]);
            sheet.open({ originalActions, capturedIds: capturedIds.filter((id) => id !== resource.id) });
        } else {
            onChange([...otherActions, ...captureResource(resource)]);
            sheet.open({ originalActions, capturedIds: [...capturedIds, resource.id] });
        }
    }

    return (
        <View>
            <ListRow
                icon={Camera}
                color={colors.mutedText}
                title="Use the current state"
                subtitle="Copy devices as they are right now"
                onPress={() => sheet.open({ originalActions: actions })}
            />
            <ResourcePickerSheet
                {...sheet.sheetProps}
                title="Use the current state"
                subtitle="The scene brings back what you tick."
                filter={(resource) =>
                    resource.online && !outputIds.includes(resource.id) && captureResource(resource).length > 0
                }
                selectedIds={capturedIds}
                onSelect={toggleResource}
            />
        </View>
    );
}
