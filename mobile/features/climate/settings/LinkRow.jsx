import { LINK_FILTERS, listLinkedIds, listOutputIds } from '@ingle/domain/climate/settings';
import { StyleSheet, View } from 'react-native';
import { ClearRowButton } from '../../../components/ClearRowButton';
import { AppWindow, Fan, Flame, Heater, Snowflake, Thermometer, Zap } from '../../../components/icons';
import { InlineError } from '../../../components/InlineError';
import { ListRow } from '../../../components/ListRow';
import { colors, spacing } from '../../../constants/theme';
import { useHubSelector } from '../../../hooks/useHubSelector';
import { useSheet } from '../../../hooks/useSheet';
import { formatList } from '../../../utils/formatText';
import { ResourcePickerSheet } from '../../devices/ResourcePickerSheet';
import { toggleItem } from '../toggleItem';

const NO_SWITCH_MESSAGE = 'There’s no free switch, relay or socket. Add one first.';

const LINKS = {
    temperatureSensorIds: {
        icon: Thermometer,
        color: colors.statusGood,
        title: 'Temperature sensors',
        hint: 'With several, Ingle uses their average',
        emptyMessage: 'None of your devices measures temperature. Add a sensor first.',
    },
    demandThermostatIds: {
        icon: Heater,
        color: colors.statusGood,
        title: 'Radiator valves',
        hint: 'The rooms that can call for heat',
        emptyMessage: 'You have no radiator valves yet. Add them first.',
    },
    windowContactIds: {
        icon: AppWindow,
        color: colors.statusInfo,
        title: 'Windows and doors',
        hint: 'Pause while one is open',
        emptyMessage: 'You have no window or door sensors yet.',
    },
    heaterId: { icon: Flame, color: colors.heatAccent, title: 'Heating switch', hint: 'Turns the heater or boiler on' },
    coolerId: {
        icon: Snowflake,
        color: colors.coolAccent,
        title: 'Cooling switch',
        hint: 'Turns the air conditioner on',
    },
    auxiliaryHeaterId: {
        icon: Zap,
        color: colors.statusWarning,
        title: 'Backup heat switch',
        hint: 'Helps when the heating can’t keep up',
    },
    fanId: { icon: Fan, color: colors.coolAccent, title: 'Fan switch', hint: 'Runs with the heating or cooling' },
};

/** Returns the ids of the outputs that other thermostats use. */
function useTakenOutputIds(thermostatId) {
    return useHubSelector('thermostatConfigurations', (items) =>
        items.filter(({ id }) => id !== thermostatId).flatMap(({ settings }) => listOutputIds(settings)),
    );
}

/** Shows and picks the devices of one setting, from those on `hubIds`. Without `onChange` it is read-only. */
export function LinkRow({ settingName, settings, hubIds, thermostatId, errorMessage, onChange }) {
    const { icon, color, title, hint, emptyMessage = NO_SWITCH_MESSAGE } = LINKS[settingName];
    const sheet = useSheet();
    const takenOutputIds = useTakenOutputIds(thermostatId);
    const linkedIds = listLinkedIds(settings, [settingName]);
    const names = useHubSelector('resources', (resources) =>
        resources.filter(({ id }) => linkedIds.includes(id)).map(({ name }) => name),
    );

    const isList = Array.isArray(settings[settingName]);
    const unavailableIds = isList
        ? [thermostatId]
        : [...takenOutputIds, ...listOutputIds({ ...settings, [settingName]: null })];
    const isCandidate = (resource) =>
        hubIds.includes(resource.hubId) && LINK_FILTERS[settingName](resource) && !unavailableIds.includes(resource.id);
    const setValue = (value) => onChange({ [settingName]: value });
    const canClear = onChange && !isList && linkedIds.length > 0;

    return (
        <View>
            <ListRow
                icon={icon}
                color={names.length > 0 ? color : colors.mutedText}
                title={title}
                subtitle={names.length > 0 ? formatList(names) : hint}
                subtitleColor={names.length > 0 ? colors.accentText : undefined}
                trailing={canClear && <ClearRowButton title={title} onPress={() => setValue(null)} />}
                onPress={onChange && sheet.open}
            />
            {Boolean(errorMessage) && (
                <View style={styles.error}>
                    <InlineError message={errorMessage} />
                </View>
            )}
            <ResourcePickerSheet
                {...sheet.sheetProps}
                title={title}
                subtitle={`${hint}.`}
                filter={isCandidate}
                selectedIds={isList ? linkedIds : undefined}
                emptyMessage={emptyMessage}
                onSelect={({ id }) => setValue(isList ? toggleItem(linkedIds, id) : id)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    error: { paddingBottom: spacing.gap },
});
