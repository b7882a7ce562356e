import { Sun } from '../../../components/icons';
import { Slider } from '../../../components/Slider';
import { Text } from '../../../components/Text';
import { formatPercent } from '../../../utils/formatNumber';
import { ColourControl } from '../../devices/ColourControl';
import { describeAction, describeAttribute } from '../../devices/describeValue';
import { getDefinition } from './attributeChoices';
import { ValueControl } from './ValueControl';

export function ActionControl({ resource, item: action, onChange }) {
    const setValue = (value) => onChange({ ...action, value });

    if (action.capability === 'colour') {
        const colour = { [action.attribute]: action.value };
        return (
            <ColourControl
                resource={resource}
                {...colour}
                onChange={(changes) => onChange({ ...action, ...changes })}
            />
        );
    }
    if (action.capability === 'level') {
        const { min, max, step } = getDefinition(resource, action);
        return (
            <>
                <Text aria-hidden variant="valueLarge" isCentered>
                    {formatPercent(action.value)}
                </Text>
                <Slider
                    label={describeAttribute(action, resource)}
                    icon={Sun}
                    value={action.value}
                    min={min}
                    max={max}
                    step={step}
                    formatValue={formatPercent}
                    onChange={setValue}
                />
            </>
        );
    }
    return <ValueControl resource={resource} reference={action} describeBoolean={describeAction} onChange={setValue} />;
}
