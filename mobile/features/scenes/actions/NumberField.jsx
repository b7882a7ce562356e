import { clampNumber, roundToStep } from '@ingle/domain/numbers';
import { useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Minus, Plus } from '../../../components/icons';
import { InputField } from '../../../components/InputField';
import { Row } from '../../../components/Row';
import { spacing } from '../../../constants/theme';
import { formatNumber } from '../../../utils/formatNumber';
import { parseNumber } from '../../../utils/parseNumber';

// The decimal pad has no minus sign.
const SIGNED_KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

/** A number to type or step, in the unit of `scale`. `onChange` receives NaN while the text is not a number in range. */
export function NumberField({ label, value, scale, onChange }) {
    const { unit, min, max, step } = scale;
    const [text, setText] = useState(() => String(scale.convertToDisplay(value)));
    const isInRange = (number) => number >= min && number <= max;

    function changeText(nextText) {
        const number = parseNumber(nextText);
        setText(nextText);
        onChange(isInRange(number) ? scale.convertToStored(number) : NaN);
    }

    function addStep(delta) {
        const number = clampNumber(roundToStep((parseNumber(text) || 0) + delta, step), min, max);
        AccessibilityInfo.announceForAccessibility(`${number} ${unit}`);
        changeText(String(number));
    }

    return (
        <InputField
            label={`${label} in ${unit}`}
            value={text}
            onChangeText={changeText}
            keyboardType={min < 0 ? SIGNED_KEYBOARD_TYPE : 'decimal-pad'}
            maxLength={12}
            selectTextOnFocus
            errorMessage={
                isInRange(parseNumber(text))
                    ? undefined
                    : `Enter a number from ${formatNumber(min, 1)} to ${formatNumber(max, 1)}.`
            }
            trailing={
                <Row gap={spacing.small}>
                    <IconButton
                        icon={Minus}
                        label={`Decrease ${label}`}
                        repeatsWhenHeld
                        onPress={() => addStep(-step)}
                    />
                    <IconButton icon={Plus} label={`Increase ${label}`} repeatsWhenHeld onPress={() => addStep(step)} />
                </Row>
            }
        />
    );
}
