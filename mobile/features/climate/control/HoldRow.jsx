import { isVacationActive } from '@ingle/domain/climate/target';
import { Clock, Hand, Plane } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useSheet } from '../../../hooks/useSheet';
import { PRESET_APPEARANCES } from '../climateAppearance';
import { VacationSheet } from '../schedule/VacationSheet';
import { formatSetpoints } from '../setpointDisplay';
import { formatUpcomingTime } from './formatUpcomingTime';
import { HoldSheet } from './HoldSheet';

function describeNextChange(thermostat) {
    const { nextChange } = thermostat.configuration;
    if (!nextChange) {
        return 'Until you resume the schedule';
    }
    const nextTarget = [PRESET_APPEARANCES[nextChange.preset]?.label, formatSetpoints(nextChange, thermostat)];
    return `Until ${formatUpcomingTime(nextChange.at, thermostat.nowMs, thermostat.timeZone)}, then ${nextTarget.filter(Boolean).join('\u00a0')}`;
}

/** Says what sets the temperature now (the schedule, a hold or a vacation) and what comes next. */
export function HoldRow({ thermostat }) {
    const { configuration, setpoints, command, nowMs } = thermostat;
    const sheet = useSheet();

    const isOnVacation = configuration.source === 'vacation' || isVacationActive(configuration, nowMs);
    const setpointText = formatSetpoints(setpoints, thermostat);
    const rowPropsBySource = {
        program: {
            icon: Clock,
            color: colors.statusGood,
            title: 'On schedule',
            actionLabel: 'Hold',
            onAction: sheet.open,
        },
        vacation: { icon: Plane, color: colors.statusInfo, title: `Vacation at ${setpointText}` },
        hold: {
            icon: Hand,
            color: colors.heatAccent,
            title: `Holding ${setpointText}`,
            actionLabel: 'Resume',
            onAction: () => thermostat.setAttribute('preset', 'program'),
        },
    };

    return (
        <>
            <ListRow
                {...rowPropsBySource[configuration.source]}
                subtitle={describeNextChange(thermostat)}
                isDisabled={Boolean(command.disabledReason)}
                onPress={sheet.open}
            />
            {isOnVacation && <VacationSheet key={sheet.openCount} thermostat={thermostat} {...sheet.sheetProps} />}
            {!isOnVacation && configuration.program.isEnabled && (
                <HoldSheet key={sheet.openCount} thermostat={thermostat} {...sheet.sheetProps} />
            )}
        </>
    );
}
