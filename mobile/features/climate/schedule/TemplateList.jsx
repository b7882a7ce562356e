import { PROGRAM_TEMPLATES } from '@ingle/domain/climate/programEditing';
import { EmptyState } from '../../../components/EmptyState';
import { Briefcase, CalendarClock, House, Store } from '../../../components/icons';
import { InlineError } from '../../../components/InlineError';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { colors } from '../../../constants/theme';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { getErrorMessage } from '../../../utils/errorMessages';

const TEMPLATE_ROWS = {
    outOnWeekdays: {
        icon: Briefcase,
        color: colors.accentText,
        title: 'Out on weekdays',
        subtitle: 'Home in the morning, the evening and all weekend',
    },
    homeAllDay: {
        icon: House,
        color: colors.heatAccent,
        title: 'Home all day',
        subtitle: 'Home by day and Sleep at night, every day',
    },
    workplace: {
        icon: Store,
        color: colors.statusInfo,
        title: 'Working hours',
        subtitle: 'For an office or a shop, Monday to Friday',
    },
};

/** The empty state of a schedule: choosing a template fills it in and turns it on. */
export function TemplateList({ thermostat }) {
    const { run, isRunning, error } = useAsyncAction((templateName) =>
        thermostat.sendRequest('updateThermostatProgram', {
            isEnabled: true,
            transitions: PROGRAM_TEMPLATES[templateName],
        }),
    );

    return (
        <>
            <EmptyState
                icon={CalendarClock}
                title="No schedule yet"
                message="Start from the week that is most like yours. You can change every time and temperature."
            />
            <InlineError message={error && getErrorMessage(error)} />
            <ListGroup>
                {Object.entries(TEMPLATE_ROWS).map(([templateName, rowProps]) => (
                    <ListRow
                        key={templateName}
                        {...rowProps}
                        isDisabled={isRunning || Boolean(thermostat.editDisabledReason)}
                        onPress={() => run(templateName)}
                    />
                ))}
            </ListGroup>
        </>
    );
}
