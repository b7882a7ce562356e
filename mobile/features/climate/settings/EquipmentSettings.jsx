import { FROST_START_C } from '@ingle/domain/climate/decideThermostat';
import { LINK_NAMES_BY_TYPE, listNewSettingsErrors } from '@ingle/domain/climate/settings';
import { Banner } from '../../../components/Banner';
import { Eye, ThermometerSnowflake } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Note } from '../../../components/Note';
import { OptionSheet } from '../../../components/OptionSheet';
import { SectionHeader } from '../../../components/SectionHeader';
import { ToggleRow } from '../../../components/ToggleRow';
import { colors } from '../../../constants/theme';
import { useHubRequest } from '../../../hooks/useHubRequest';
import { useNetwork } from '../../../hooks/useNetwork';
import { useSheet } from '../../../hooks/useSheet';
import { showErrorToast, showToast } from '../../../utils/toast';
import { formatSetpoint } from '../setpointDisplay';
import { EQUIPMENT_OPTIONS } from './equipmentOptions';
import { HeaterSafetyNote } from './HeaterSafetyNote';
import { LinkRow } from './LinkRow';

const SOURCE_SETTING_NAMES = ['temperatureSensorIds', 'demandThermostatIds', 'windowContactIds'];
const SWITCH_SETTING_NAMES = ['heaterId', 'coolerId', 'auxiliaryHeaterId', 'fanId'];

/** Sensors, outputs, equipment type and frost protection. Only the owner can change them. */
export function EquipmentSettings({ thermostat }) {
    const { resource, status, configuration, ranges, unit } = thermostat;
    const { settings } = configuration;
    const { isOwner } = useNetwork();
    const sendRequest = useHubRequest();
    const equipmentSheet = useSheet();

    const canEdit = isOwner && !thermostat.editDisabledReason;
    const canHeat = status.type === 'boiler' || ranges.heatSetpointC !== undefined;
    const equipment = EQUIPMENT_OPTIONS.find(({ value }) => value === settings.equipmentType);
    const saveSettings = (changes) =>
        sendRequest(resource.hubId, 'updateThermostatSettings', { resourceId: resource.id, settings: changes });

    function changeSettings(changes) {
        const [message] = listNewSettingsErrors(status.type, settings, { ...settings, ...changes });
        if (message) {
            showToast(message, { tone: 'error' });
        } else {
            saveSettings(changes).catch(showErrorToast);
        }
    }

    const renderLinkRows = (settingNames) =>
        settingNames
            .filter((settingName) => LINK_NAMES_BY_TYPE[status.type].includes(settingName))
            .map((settingName) => (
                <LinkRow
                    key={settingName}
                    settingName={settingName}
                    settings={settings}
                    hubIds={[resource.hubId]}
                    thermostatId={resource.id}
                    onChange={canEdit ? changeSettings : undefined}
                />
            ));

    return (
        <>
            {!isOwner && <Banner icon={Eye} message="Only the owner can change sensors and equipment." />}
            <SectionHeader title={status.type === 'boiler' ? 'Rooms' : 'Sensors'} />
            <ListGroup>{renderLinkRows(SOURCE_SETTING_NAMES)}</ListGroup>
            {status.type === 'device' && (
                <Note>Without a temperature sensor, this thermostat goes by its own reading.</Note>
            )}
            <SectionHeader title="Equipment" />
            <ListGroup>
                <ListRow
                    icon={equipment.icon}
                    title="Type of heating"
                    subtitle={equipment.label}
                    onPress={canEdit ? equipmentSheet.open : undefined}
                />
                {renderLinkRows(SWITCH_SETTING_NAMES)}
                {canHeat && (
                    <ToggleRow
                        icon={ThermometerSnowflake}
                        color={colors.statusInfo}
                        title="Frost protection"
                        subtitle={`Heats below ${formatSetpoint(FROST_START_C, unit)}, even when off`}
                        value={settings.isFrostProtectionEnabled}
                        isDisabled={!canEdit}
                        onChange={(isFrostProtectionEnabled) => changeSettings({ isFrostProtectionEnabled })}
                    />
                )}
            </ListGroup>
            <HeaterSafetyNote heaterId={settings.heaterId} />
            <OptionSheet
                {...equipmentSheet.sheetProps}
                title="Type of heating"
                subtitle="Ingle adapts to it, with nothing to tune."
                options={EQUIPMENT_OPTIONS}
                value={settings.equipmentType}
                onChange={(equipmentType) => saveSettings({ equipmentType })}
            />
        </>
    );
}
