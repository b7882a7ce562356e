import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { PillGroup } from '../../../components/PillGroup';
import { Sheet } from '../../../components/Sheet';
import { usePreferences } from '../../../hooks/usePreferences';
import { useResource } from '../../../hooks/useResource';
import { joinDetails } from '../../../utils/formatText';
import { describeAttribute } from '../../devices/describeValue';
import { getResourceAppearance } from '../../devices/resourceAppearance';
import { describeCurrentReading } from '../../rules/wording/describeCondition';
import { useZoneNames } from '../../zones/useZoneNames';
import { getDefinition } from './attributeChoices';
import { EditorSheetFooter } from './EditorSheetFooter';

const getReferenceKey = ({ capability, attribute }) =>
    capability === 'colour' ? capability : `${capability}.${attribute}`;

/** Edits one action or condition: which attribute of its device, and then whatever `itemType.Control` offers. */
export function DeviceItemSheet({ itemType, item, onChange, onDone, onRemove, ...sheetProps }) {
    const resource = useResource(item.resourceId);
    const { temperatureUnit } = usePreferences();
    const getZoneName = useZoneNames();
    if (!resource) {
        return null;
    }
    const references = itemType.listReferences(resource);
    const selectAttribute = (key) =>
        onChange(
            itemType.createItem(
                resource,
                references.find((reference) => getReferenceKey(reference) === key),
            ),
        );

    return (
        <Sheet
            {...sheetProps}
            title={resource.name}
            subtitle={joinDetails(
                getZoneName(resource.zoneId),
                describeCurrentReading(item, { getResource: () => resource, temperatureUnit }),
            )}
            leading={<IconCircle {...getResourceAppearance(resource)} />}
            footer={<EditorSheetFooter isValid={!Number.isNaN(item.value)} onDone={onDone} onRemove={onRemove} />}
        >
            {references.length > 1 && (
                <PillGroup
                    label={itemType.attributeLabel}
                    options={references.map((reference) => ({
                        value: getReferenceKey(reference),
                        label: describeAttribute(reference, resource),
                    }))}
                    value={getReferenceKey(item)}
                    onChange={(key) => key !== getReferenceKey(item) && selectAttribute(key)}
                />
            )}
            {getDefinition(resource, item) && (
                <Card>
                    <itemType.Control resource={resource} item={item} onChange={onChange} />
                </Card>
            )}
        </Sheet>
    );
}
