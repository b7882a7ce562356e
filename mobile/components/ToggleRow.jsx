import { ListRow } from './ListRow';
import { ToggleTrack } from './ToggleTrack';

export function ToggleRow({ value, onChange, ...rowProps }) {
    return (
        <ListRow
            role="switch"
            aria-label={rowProps.title}
            aria-checked={Boolean(value)}
            accessibilityHint={rowProps.subtitle || undefined}
            haptic="selection"
            indicator={<ToggleTrack isOn={value} />}
            onPress={() => onChange(!value)}
            {...rowProps}
        />
    );
}
