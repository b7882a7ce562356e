import { StyleSheet } from 'react-native';
import { opacities, sizes } from '../constants/theme';
import { PressableScale } from './PressableScale';
import { ToggleTrack } from './ToggleTrack';

export function Toggle({ label, value, onChange, isDisabled }) {
    return (
        <PressableScale
            role="switch"
            aria-label={label}
            aria-checked={Boolean(value)}
            haptic="selection"
            isDisabled={isDisabled}
            onPress={() => onChange(!value)}
            style={[styles.toggle, isDisabled && styles.disabled]}
        >
            <ToggleTrack isOn={value} />
        </PressableScale>
    );
}

const styles = StyleSheet.create({
    toggle: { minHeight: sizes.touchTarget, justifyContent: 'center' },
    disabled: { opacity: opacities.disabled },
});
