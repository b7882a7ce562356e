import { clampNumber } from '@ingle/domain/numbers';
import { getResourceAttribute, getValue } from '@ingle/domain/resources';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Column';
import { Pill } from '../../components/Pill';
import { PillGroup } from '../../components/PillGroup';
import { Row } from '../../components/Row';
import { Slider } from '../../components/Slider';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { ToggleRow } from '../../components/ToggleRow';
import { gradients, spacing } from '../../constants/theme';
import { usePreferences } from '../../hooks/usePreferences';
import { describeAttribute, describeValue } from '../devices/describeValue';

// The capability table's ranges for these measurements are too wide to drag across.
const SLIDER_RANGES = {
    celsius: { min: -10, max: 40 },
    lux: { min: 0, max: 1000 },
    powerW: { min: 0, max: 3500 },
    energyKwh: { min: 0, max: 1000 },
};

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

function ChoiceControl({ label, definition: { values = [], isEvent }, value, formatValue, onChange, isDisabled }) {
    const options = values.map((optionValue) => ({ value: optionValue, label: formatValue(optionValue) }));
    return (
        <Column style={styles.control}>
            <Text variant="subtitle">{label}</Text>
            {isEvent ? (
                <Row gap={spacing.small} isWrapping>
                    {options.map((option) => (
                        <Pill
                            key={option.value}
                            label={option.label}
                            haptic="impact"
                            isDisabled={isDisabled}
                            onPress={() => onChange(option.value)}
                        />
                    ))}
                </Row>
            ) : (
                <PillGroup label={label} options={options} value={value} isDisabled={isDisabled} onChange={onChange} />
            )}
            {isEvent && value !== undefined && <Text variant="caption">Last: {formatValue(value)}</Text>}
        </Column>
    );
}

/** Returns the `{ capability, attribute }` pairs of `resource` that `SimulatorControl` can change. */
export function listSimulatedAttributes(resource) {
    return resource.capabilities
        .flatMap((capability) =>
            Object.keys(resource.constraints[capability]).map((attribute) => ({ capability, attribute })),
        )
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
    return <ChoiceControl definition={definition} {...controlProps} />;
}

const styles = StyleSheet.create({
    control: { paddingVertical: spacing.card },
});
