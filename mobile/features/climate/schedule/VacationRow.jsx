import { isVacationActive } from '@ingle/domain/climate/target';
import { Plane } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useSheet } from '../../../hooks/useSheet';
import { formatDate, formatDayAndTime } from '../../../utils/formatTime';
import { VacationSheet } from './VacationSheet';

function describeVacation({ configuration, timeZone, nowMs }) {
    const { vacation } = configuration;
    if (!vacation) {
        return 'Save energy while you’re away';
    }
    return isVacationActive(configuration, nowMs)
        ? `Until ${formatDayAndTime(vacation.endsAt, nowMs, timeZone)}`
        : `${formatDate(vacation.startsAt, timeZone)} to ${formatDate(vacation.endsAt, timeZone)}`;
}

export function VacationRow({ thermostat }) {
    const sheet = useSheet();

    return (
        <>
            <ListRow
                icon={Plane}
                color={colors.statusInfo}
                title="Vacation"
                subtitle={describeVacation(thermostat)}
                onPress={thermostat.editDisabledReason ? undefined : sheet.open}
            />
            <VacationSheet key={sheet.openCount} thermostat={thermostat} {...sheet.sheetProps} />
        </>
    );
}
