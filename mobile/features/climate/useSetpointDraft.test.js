import { act, renderHook } from '@testing-library/react-native';
import { useSetpointDraft } from './useSetpointDraft';

test('a cancelled drag returns to the setpoint and sends nothing', () => {
    const thermostat = {
        ranges: { heatSetpointC: { min: 5, max: 35, step: 0.5 } },
        unit: 'C',
        setpoints: { heatSetpointC: 21, coolSetpointC: null },
        setAttribute: jest.fn(),
    };
    const { result } = renderHook(() => useSetpointDraft(thermostat));
    act(() => {
        result.current.previewSetpoint('heatSetpointC', 30);
    });

    act(() => result.current.cancelPreview());

    expect(result.current.setpoints.heatSetpointC).toBe(21);
    expect(thermostat.setAttribute).not.toHaveBeenCalled();
});
