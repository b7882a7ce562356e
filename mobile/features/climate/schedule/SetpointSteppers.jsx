import { clampSetpoints, moveSetpoint } from '@ingle/domain/climate/setpoints';
import { convertToCelsius } from '@ingle/domain/temperature';
import { StyleSheet } from 'react-native';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Stepper } from '../../../components/Stepper';
import { spacing } from '../../../constants/theme';
import { SETPOINT_APPEARANCES } from '../climateAppearance';
import { convertToScale, formatSetpoint, getSetpointScale } from '../setpointDisplay';

/** One stepper for each setpoint that the thermostat has. Moving one pushes the other, as on the dial. */
export function SetpointSteppers({ thermostat: { ranges, unit }, setpoints, onChange }) {
    const shownSetpoints = clampSetpoints(setpoints, ranges);

    function renderRow([attribute, range]) {
        const { label, name, icon, color } = SETPOINT_APPEARANCES[attribute];
        const scale = getSetpointScale(range, unit);
        const stepper = (
            <Stepper
                label={name}
                value={convertToScale(shownSetpoints[attribute], scale)}
                min={scale.min}
                max={scale.max}
                step={scale.step}
                formatValue={(degrees) => formatSetpoint(convertToCelsius(degrees, unit), unit)}
                onChange={(degrees) => onChange(moveSetpoint(setpoints, attribute, convertToCelsius(degrees, unit)))}
            />
        );
        return (
            <ListRow
                key={attribute}
                icon={icon}
                color={color}
                isIconPlain
                title={label}
                trailing={stepper}
                style={styles.row}
            />
        );
    }

    return <ListGroup>{Object.entries(ranges).map(renderRow)}</ListGroup>;
}

const styles = StyleSheet.create({
    row: { paddingVertical: spacing.small },
});
