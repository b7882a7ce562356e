import { getResourceAttribute, getValue } from '@ingle/domain/resources';
import { House, LogOut, Moon, ShieldOff } from '../../../components/icons';
import { ListGroup } from '../../../components/ListGroup';
import { RadioRow } from '../../../components/RadioRow';

const ARM_MODES = {
    disarmed: { title: 'Disarmed', icon: ShieldOff },
    armedHome: { title: 'Home', icon: House },
    armedNight: { title: 'Night', icon: Moon },
    armedAway: { title: 'Away', icon: LogOut },
};

export function KeypadControl({ resource, command }) {
    const { values, isWritable } = getResourceAttribute(resource, 'keypad');
    return (
        <ListGroup role="radiogroup" aria-label="Alarm mode">
            {values.map((value) => (
                <RadioRow
                    key={value}
                    {...ARM_MODES[value]}
                    subtitle={command.getPendingValue('keypad') === value && 'Waiting for the keypad…'}
                    isSelected={getValue(resource, 'keypad') === value}
                    isDisabled={Boolean(command.disabledReason) || !isWritable}
                    onPress={() => command.sendCommand({ capability: 'keypad', value })}
                />
            ))}
        </ListGroup>
    );
}
