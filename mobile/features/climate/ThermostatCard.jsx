import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Divider } from '../../components/Divider';
import { ChevronRight } from '../../components/icons';
import { PressableScale } from '../../components/PressableScale';
import { Text } from '../../components/Text';
import { colors, sizes } from '../../constants/theme';
import { useNetwork } from '../../hooks/useNetwork';
import { ThermostatSummary } from './ThermostatSummary';
import { useThermostatIds } from './useThermostatIds';

/** The network home's card: the main thermostat, and a link to all of them where there are several. */
export function ThermostatCard() {
    const thermostatIds = useThermostatIds();
    const { getPath } = useNetwork();
    const [mainId] = thermostatIds;

    return (
        <ThermostatSummary key={mainId} resourceId={mainId}>
            {thermostatIds.length > 1 && (
                <>
                    <Divider />
                    <PressableScale onPress={() => router.push(getPath('thermostats'))} style={styles.link}>
                        <Text variant="link">{`All ${thermostatIds.length} thermostats`}</Text>
                        <ChevronRight size={sizes.smallIcon} color={colors.accentText} />
                    </PressableScale>
                </>
            )}
        </ThermostatSummary>
    );
}

const styles = StyleSheet.create({
    link: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
