import { getResourceAttribute, getValue } from '@ingle/domain/resources';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { colors } from '../../../constants/theme';
import { describeValue } from '../describeValue';
import { isTurnedOn } from '../resourceState';

export function FanSection({ resource, command }) {
    const { values, isWritable } = getResourceAttribute(resource, 'fan');
    const pendingMode = command.getPendingValue('fan');
    const color = isTurnedOn(resource) && !pendingMode ? colors.coolAccent : colors.toggleTrack;

    return (
        <>
            <SectionHeader title="Speed" />
            <SegmentedControl
                label="Fan speed"
                options={values.map((value) => ({ value, color, label: describeValue({ capability: 'fan', value }) }))}
                value={pendingMode ?? getValue(resource, 'fan')}
                isDisabled={Boolean(command.disabledReason) || !isWritable}
                onChange={(value) => command.sendCommand({ capability: 'fan', value })}
            />
        </>
    );
}
