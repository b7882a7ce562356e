import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Stepper } from './Stepper';

const REPEAT_INTERVAL_MS = 110;

function DelayStepper() {
    const [value, setValue] = useState(0);
    return (
        <Stepper label="delay" value={value} max={5} formatValue={(minutes) => `${minutes} min`} onChange={setValue} />
    );
}

function advanceRepeatIntervals(intervalCount) {
    for (let index = 0; index < intervalCount; index += 1) {
        act(() => jest.advanceTimersByTime(REPEAT_INTERVAL_MS));
    }
}

beforeEach(() => {
    jest.useFakeTimers();
    render(<DelayStepper />);
    fireEvent(screen.getByLabelText('Increase delay'), 'longPress');
});

test('repeats while held and stops on release', () => {
    advanceRepeatIntervals(2);
    fireEvent(screen.getByLabelText('Increase delay'), 'pressOut');
    advanceRepeatIntervals(2);

    expect(screen.getByText('3 min')).toBeOnTheScreen();
});

test('stops repeating at the maximum', () => {
    advanceRepeatIntervals(10);
    fireEvent.press(screen.getByLabelText('Decrease delay'));
    advanceRepeatIntervals(2);

    expect(screen.getByText('4 min')).toBeOnTheScreen();
});
