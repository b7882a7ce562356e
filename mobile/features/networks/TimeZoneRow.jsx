import * as z from 'zod';
import { Clock } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { RenameSheet } from '../../components/RenameSheet';
import { useHubItem } from '../../hooks/useHubItem';
import { useHubRequest } from '../../hooks/useHubRequest';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { useSheet } from '../../hooks/useSheet';
import { formatTime, formatTimeZone, getPhoneTimeZone } from '../../utils/formatTime';
import { parseTimeZone } from './parseTimeZone';

const timeZoneInputSchema = z
    .string()
    .transform(parseTimeZone)
    .refine(Boolean, 'Try the largest city in that time zone, such as London or New York.');

function describeTimeZoneInput(text) {
    const timeZone = parseTimeZone(text);
    return timeZone
        ? `It’s ${formatTime(Date.now(), timeZone)} in ${formatTimeZone(timeZone)} now.`
        : `This phone is set to ${formatTimeZone(getPhoneTimeZone())}.`;
}

export function TimeZoneRow({ hubId }) {
    const { isOwner } = useNetwork();
    const timeZone = useHubItem('hubStatus', hubId)?.timeZone;
    const isOffline = useLink(hubId).state === 'offline';
    const sendRequest = useHubRequest();
    const sheet = useSheet();

    return (
        <>
            <ListRow
                icon={Clock}
                title="Time zone"
                value={timeZone ? formatTimeZone(timeZone) : 'Unknown'}
                onPress={isOwner && !isOffline ? sheet.open : undefined}
            />
            <RenameSheet
                {...sheet.sheetProps}
                title="Time zone"
                subtitle="Schedules and rules at this site follow it."
                label="City or time zone"
                placeholder="London"
                schema={timeZoneInputSchema}
                onSubmit={(newTimeZone) => sendRequest(hubId, 'updateHubSettings', { timeZone: newTimeZone })}
                renderDetails={(text) => <Note icon={Clock}>{describeTimeZoneInput(text)}</Note>}
            />
        </>
    );
}
