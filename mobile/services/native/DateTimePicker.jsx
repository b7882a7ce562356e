import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { PickerDialog } from './PickerDialog';

function IosDateTimePicker({ mode, value, minimumDate, onChange, onDismiss }) {
    const [selectedDate, setSelectedDate] = useState(value < minimumDate ? minimumDate : value);
    return (
        <PickerDialog mode={mode} onConfirm={() => onChange(selectedDate)} onDismiss={onDismiss}>
            <NativeDateTimePicker
                mode={mode}
                display="spinner"
                themeVariant="dark"
                value={selectedDate}
                minimumDate={minimumDate}
                onValueChange={(_event, date) => setSelectedDate(date)}
            />
        </PickerDialog>
    );
}

/** Uses the imperative API: the library's component resets the open dialog whenever a callback prop changes. */
function AndroidDateTimePicker({ mode, value, minimumDate, onChange, onDismiss }) {
    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            mode,
            value,
            minimumDate,
            is24Hour: getCalendars()[0].uses24hourClock,
            onValueChange: (_event, date) => onChange(date),
            onDismiss,
        }),
    );

    useEffect(() => {
        openDialog();
        return () => {
            DateTimePickerAndroid.dismiss(mode);
        };
    }, [mode]);

    return null;
}

/** A dialog that shows while mounted. It ends with one call of `onChange(date)` or `onDismiss()`. */
export const DateTimePicker = Platform.select({ ios: IosDateTimePicker, android: AndroidDateTimePicker });
