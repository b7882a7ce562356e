import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimePicker } from './DateTimePicker';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

test('reports the selected time only when Done is pressed', () => {
    const onChange = jest.fn();
    const selectedDate = new Date('2027-01-11T06:30:00Z');
    render(<DateTimePicker mode="time" value={new Date(0)} onChange={onChange} onDismiss={jest.fn()} />);
    fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, selectedDate);
    expect(onChange).not.toHaveBeenCalled();

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange).toHaveBeenCalledWith(selectedDate);
});
