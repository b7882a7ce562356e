import { getResourceAttribute } from '@ingle/domain/resources';
import { Fan } from '../../../components/icons';
import { ListRow } from '../../../components/ListRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { colors } from '../../../constants/theme';
import { useSheet } from '../../../hooks/useSheet';
import { describeFanMode } from '../climateAppearance';

const DESCRIPTIONS = { auto: 'Runs while heating or cooling', on: 'Runs all the time' };

export function FanRow({ thermostat: { resource, fanMode, command } }) {
    const sheet = useSheet();
    const { values } = getResourceAttribute(resource, 'fan');

    return (
        <>
            <ListRow
                icon={Fan}
                color={colors.coolAccent}
                title="Fan"
                subtitle={fanMode && describeFanMode(fanMode)}
                onPress={command.disabledReason ? undefined : sheet.open}
            />
            <OptionSheet
                {...sheet.sheetProps}
                title="Fan"
                options={values.map((value) => ({
                    value,
                    label: describeFanMode(value),
                    description: DESCRIPTIONS[value],
                }))}
                value={fanMode}
                onChange={(value) => command.sendCommand({ capability: 'fan', value })}
            />
        </>
    );
}
