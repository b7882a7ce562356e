import { colors, radii, spacing, typography } from '@ingle/mobile/constants/theme';
import { PickerDialog } from '@ingle/mobile/services/native/PickerDialog';
import { format, parse } from 'date-fns';
import { useState } from 'react';

const INPUTS = {
    time: { label: 'Time', pattern: 'HH:mm' },
    date: { label: 'Date', pattern: 'yyyy-MM-dd', max: '2199-12-31' },
};

export function BrowserDateTimePicker({ mode, value, minimumDate, onChange, onDismiss }) {
    const { label, pattern, max } = INPUTS[mode];
    const [input, setInput] = useState({ text: format(value, pattern), isValid: true });
    return (
        <PickerDialog
            mode={mode}
            isConfirmDisabled={!input.isValid}
            onConfirm={() => onChange(parse(input.text, pattern, value))}
            onDismiss={onDismiss}
        >
            <input
                required
                type={mode}
                aria-label={label}
                value={input.text}
                min={mode === 'date' && minimumDate ? format(minimumDate, pattern) : undefined}
                max={max}
                style={INPUT_STYLE}
                onChange={({ target }) => setInput({ text: target.value, isValid: target.validity.valid })}
            />
        </PickerDialog>
    );
}

const INPUT_STYLE = {
    padding: spacing.card,
    border: `1px solid ${colors.cardBorder}`,
    borderRadius: radii.card,
    outlineColor: colors.accentText,
    backgroundColor: colors.elevatedBackground,
    color: colors.primaryText,
    colorScheme: 'dark',
    fontFamily: typography.headline.fontFamily,
    fontSize: typography.headline.fontSize,
};
