import { clampNumber } from '@ingle/domain/numbers';
import { getResourceAttribute, getValue } from '@ingle/domain/resources';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Column } from '../../components/Column';
import { PillGroup } from '../../components/PillGroup';
import { Row } from '../../components/Row';
import { Slider } from '../../components/Slider';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { gradients, spacing } from '../../constants/theme';
import { usePreferences } from '../../hooks/usePreferences';
import { capitalizeFirst } from '../../utils/formatText';
import { describeAttribute, describeValue } from '../devices/describeValue';

// The capability table's ranges for these measurements are too wide to drag across.
const SLIDER_RANGES = {
    celsius: { min: -10, max: 40 },
    lux: { min: 0, max: 1000 },
    powerW: { min: 0, max: 3500 },
    energyKwh: { min: 0, max: 1000 },
};

// The hub or the simulated thermostat computes these.
const COMPUTED_ATTRIBUTES = ['preset', 'operatingState'];

function BooleanControl({ label, value, formatValue, ...toggleProps }) {
    return <ToggleRow title={label} subtitle={formatValue(value)} value={value === true} {...toggleProps} />;
}

function NumberControl({ definition, sliderRange = definition, value = sliderRange.min, ...controlProps }) {
    const { min, max, step } = definition;
    return (
        <Column style={styles.control}>
            <Row justify="space-between" isWrapping>
                <Text variant="subtitle">{controlProps.label}</Text>
                <Stepper value={value} min={min} max={max} step={step} {...controlProps} />
            </Row>
            <Slider
                value={clampNumber(value, sliderRange.min, sliderRange.max)}
                min={sliderRange.min}
                max={sliderRange.max}
                step={step}
                gradient={gradients.brand}
                {...controlProps}
            />
        </Column>
    );
}

function ChoiceControl({ values, formatValue, ...groupProps }) {
    return (
        <Column style={styles.control}>
            <Text variant="subtitle">{groupProps.label}</Text>
            <PillGroup
                layout="fill"
                options={values.map((value) => ({ value, label: formatValue(value) }))}
                {...groupProps}
            />
        </Column>
    );
}

/** `values` are events such as '1:press'. Each button gets a row of its gestures. */
function EventControl({ values, value: lastValue, formatValue, onChange, isDisabled }) {
    const events = values.map((value) => ({ value, buttonName: value.split(':')[0], gesture: value.split(':')[1] }));
    const buttonNames = [...new Set(events.map(({ buttonName }) => buttonName))];

    const renderEvent = ({ value, gesture }) => (
        <Button
            key={value}
            isCompact
            variant="secondary"
            label={capitalizeFirst(gesture)}
            aria-label={formatValue(value)}
            haptic="impact"
            isDisabled={isDisabled}
            onPress={() => onChange(value)}
        />
    );

    return (
        <Column style={styles.control}>
            {buttonNames.map((name) => (
                <Column key={name} gap={spacing.small}>
                    <Text variant="subtitle">Button {name}</Text>
                    <ButtonRow>{events.filter(({ buttonName }) => buttonName === name).map(renderEvent)}</ButtonRow>
                </Column>
            ))}
            <Text variant="caption" aria-live="polite">
                {lastValue ? formatValue(lastValue) : 'Not pressed yet'}
            </Text>
        </Column>
    );
}

/** Returns the `{ capability, attribute }` pairs of `resource` that `SimulatorControl` can change. */
export function listSimulatedAttributes(resource) {
    return resource.capabilities
        .flatMap((capability) =>
            Object.keys(resource.constraints[capability]).map((attribute) => ({ capability, attribute })),
        )
        .filter(({ attribute }) => !COMPUTED_ATTRIBUTES.includes(attribute))
        .filter(({ capability, attribute }) => {
            const { type, values } = getResourceAttribute(resource, capability, attribute);
            return type === 'boolean' || type === 'number' || values?.length > 1;
        });
}

/** The control that fits the type of one attribute. */
export function SimulatorControl({ resource, reference, onChange, isDisabled }) {
    const { temperatureUnit } = usePreferences();
    const { capability, attribute } = reference;
    const definition = getResourceAttribute(resource, capability, attribute);
    const controlProps = {
        label: describeAttribute(reference, resource),
        value: getValue(resource, capability, attribute),
        formatValue: (value) => describeValue({ ...reference, value }, { resource, temperatureUnit }),
        onChange,
        isDisabled,
    };

    if (definition.type === 'boolean') {
        return <BooleanControl {...controlProps} />;
    }
    if (definition.type === 'number') {
        return <NumberControl definition={definition} sliderRange={SLIDER_RANGES[attribute]} {...controlProps} />;
    }
    const Control = definition.isEvent ? EventControl : ChoiceControl;
    return <Control values={definition.values} {...controlProps} />;
}

const styles = StyleSheet.create({
    control: { paddingVertical: spacing.card },
});
