import { Card } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { ColourControl } from '../ColourControl';
import { getActiveColour } from '../colourNames';

export function ColourSection({ resource, command }) {
    const pendingColour = {
        hex: command.getPendingValue('colour', 'hex'),
        temperatureK: command.getPendingValue('colour', 'temperatureK'),
    };
    const colour = pendingColour.hex || pendingColour.temperatureK ? pendingColour : getActiveColour(resource);

    return (
        <>
            <SectionHeader title="Colour" />
            <Card>
                <ColourControl
                    resource={resource}
                    {...colour}
                    isDisabled={Boolean(command.disabledReason)}
                    onChange={(change) => command.sendCommand({ capability: 'colour', ...change })}
                />
            </Card>
        </>
    );
}
