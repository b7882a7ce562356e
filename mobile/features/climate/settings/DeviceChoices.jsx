import { LINK_NAMES_BY_TYPE, listLinkedIds } from '@ingle/domain/climate/settings';
import { Flame, Thermometer } from '../../../components/icons';
import { InlineError } from '../../../components/InlineError';
import { ListGroup } from '../../../components/ListGroup';
import { Note } from '../../../components/Note';
import { RadioRow } from '../../../components/RadioRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { EQUIPMENT_OPTIONS } from './equipmentOptions';
import { LinkRow } from './LinkRow';

const TYPE_OPTIONS = [
    { value: 'room', label: 'For a room', icon: Thermometer },
    { value: 'boiler', label: 'For a boiler', icon: Flame },
];

const TYPE_DESCRIPTIONS = {
    room: 'Ingle reads a sensor and switches your heating or cooling to keep the temperature.',
    boiler: 'Ingle runs the boiler while any of your radiator valves needs heat.',
};

const MAIN_SETTING_NAMES = {
    room: ['temperatureSensorIds', 'heaterId', 'coolerId'],
    boiler: LINK_NAMES_BY_TYPE.boiler,
};
const OPTIONAL_SETTING_NAMES = ['auxiliaryHeaterId', 'fanId'];

/** A fan and backup heat are offered with the equipment that usually has them. Settings offers them for any. */
function hasOptionalOutputs(settings) {
    return (
        ['forcedAir', 'heatPump'].includes(settings.equipmentType) ||
        listLinkedIds(settings, OPTIONAL_SETTING_NAMES).length > 0
    );
}

/** The first step of making a thermostat. `errors` holds a message for each setting that needs attention. */
export function DeviceChoices({ type, settings, hubIds, errors, onChangeType, onChangeSettings }) {
    const equipmentOptions = EQUIPMENT_OPTIONS.filter(
        ({ value }) => type === 'room' || !['electric', 'forcedAir'].includes(value),
    );

    const renderLinkRow = (settingName) => (
        <LinkRow
            key={settingName}
            settingName={settingName}
            settings={settings}
            hubIds={hubIds}
            errorMessage={errors[settingName]}
            onChange={onChangeSettings}
        />
    );

    return (
        <>
            <SegmentedControl label="Kind of thermostat" options={TYPE_OPTIONS} value={type} onChange={onChangeType} />
            <Note>{TYPE_DESCRIPTIONS[type]}</Note>
            <ListGroup>{MAIN_SETTING_NAMES[type].map(renderLinkRow)}</ListGroup>
            {Boolean(settings.heaterId) && (
                <>
                    <SectionHeader title="What does the switch run?" />
                    <InlineError message={errors.equipmentType} />
                    <ListGroup role="radiogroup" aria-label="Type of heating">
                        {equipmentOptions.map(({ value, icon, label, description }) => (
                            <RadioRow
                                key={value}
                                icon={icon}
                                title={label}
                                subtitle={description}
                                isSelected={value === settings.equipmentType}
                                onPress={() => onChangeSettings({ equipmentType: value })}
                            />
                        ))}
                    </ListGroup>
                </>
            )}
            {type === 'room' && hasOptionalOutputs(settings) && (
                <>
                    <SectionHeader title="If you have them" />
                    <ListGroup>{OPTIONAL_SETTING_NAMES.map(renderLinkRow)}</ListGroup>
                </>
            )}
        </>
    );
}
