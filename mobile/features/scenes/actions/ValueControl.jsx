import { PillGroup } from '../../../components/PillGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { usePreferences } from '../../../hooks/usePreferences';
import { describeAttribute, describeValue } from '../../devices/describeValue';
import { getDefinition, listValueChoices } from './attributeChoices';
import { NumberField } from './NumberField';
import { getNumberScale } from './numberScales';

/** Edits the `value` of an action or condition with the control that fits the attribute's type. */
export function ValueControl({ resource, reference, describeBoolean = describeValue, onChange }) {
    const { temperatureUnit } = usePreferences();
    const definition = getDefinition(resource, reference);
    const controlProps = { label: describeAttribute(reference, resource), value: reference.value, onChange };

    function createOptions(values, describeOption) {
        return values.map((value) => ({
            value,
            label: describeOption({ ...reference, value }, { resource, temperatureUnit }),
        }));
    }

    if (definition.type === 'number') {
        const scale = getNumberScale(reference.attribute, definition, temperatureUnit);
        return <NumberField key={`${reference.capability}.${reference.attribute}`} {...controlProps} scale={scale} />;
    }
    if (definition.type === 'boolean') {
        return <SegmentedControl {...controlProps} options={createOptions([true, false], describeBoolean)} />;
    }
    return (
        <PillGroup
            {...controlProps}
            layout="fill"
            options={createOptions(listValueChoices(resource, reference), describeValue)}
        />
    );
}
