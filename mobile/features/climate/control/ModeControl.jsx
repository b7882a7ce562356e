import { THERMOSTAT_MODES } from '@ingle/domain/capabilities';
import { getResourceAttribute } from '@ingle/domain/resources';
import { PillGroup } from '../../../components/PillGroup';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { getModeAppearance } from '../climateAppearance';

const SEGMENTED_MODES = ['off', 'heat', 'cool', 'heatCool'];

/** The thermostat's own modes. The less common ones have long names, so with any of them the row wraps. */
export function ModeControl({ thermostat: { resource, mode, command, setAttribute } }) {
    const { values } = getResourceAttribute(resource, 'thermostat', 'mode');
    const modes = THERMOSTAT_MODES.filter((value) => values.includes(value));
    const controlProps = {
        label: 'Mode',
        options: modes.map((value) => ({ value, ...getModeAppearance(value) })),
        value: mode,
        isDisabled: Boolean(command.disabledReason),
        onChange: (value) => setAttribute('mode', value),
    };

    return modes.every((value) => SEGMENTED_MODES.includes(value)) ? (
        <SegmentedControl {...controlProps} />
    ) : (
        <PillGroup layout="fill" {...controlProps} />
    );
}
