import { Banner } from '../../components/Banner';
import { Eye, Unplug } from '../../components/icons';
import { colors } from '../../constants/theme';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../utils/formatTime';

/** Says why a resource's controls are disabled, when the reason lies with the resource and not with the link. */
export function ResourceNotice({ resource }) {
    const nowMs = useNow();

    if (!resource.online) {
        const lastSeen = resource.lastSeen
            ? `Last seen ${formatDayAndTime(resource.lastSeen, nowMs)}.`
            : 'It hasn’t reported yet.';
        return (
            <Banner
                icon={Unplug}
                color={colors.statusAlert}
                isTinted
                title="This device is offline"
                message={`${lastSeen} Check its power and that it is in range.`}
            />
        );
    }
    return resource.canControl ? null : (
        <Banner icon={Eye} title="View only" message="You can see this device but not control it." />
    );
}
