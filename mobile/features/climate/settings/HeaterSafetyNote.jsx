import { getResourceAttribute } from '@ingle/domain/resources';
import { Banner } from '../../../components/Banner';
import { ShieldCheck, TriangleAlert } from '../../../components/icons';
import { Note } from '../../../components/Note';
import { colors } from '../../../constants/theme';
import { useResource } from '../../../hooks/useResource';

/** Says what happens to the heater if the gateway stops while it is on. */
export function HeaterSafetyNote({ heaterId }) {
    const heater = useResource(heaterId);

    if (!heater) {
        return null;
    }
    return getResourceAttribute(heater, 'onOff').supportsTimeout ? (
        <Note icon={ShieldCheck} color={colors.statusGood}>
            {`If your gateway ever stops, ${heater.name} turns itself off within 30 minutes.`}
        </Note>
    ) : (
        <Banner
            icon={TriangleAlert}
            color={colors.statusWarning}
            isTinted
            title="Keep the heater’s own thermostat on"
            message={`${heater.name} can’t turn itself off if your gateway loses power. Set the heater’s own thermostat a little above your warmest temperature, as a limit.`}
        />
    );
}
