import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Column';
import { HeroIcon } from '../../../components/HeroIcon';
import { Text } from '../../../components/Text';
import { colors, gradients, spacing } from '../../../constants/theme';

/** Stands in for the dial on a boiler, which has no setpoint of its own. */
export function BoilerPanel({ reason }) {
    return (
        <Column align="center" style={styles.panel}>
            <HeroIcon icon={reason.icon} gradient={gradients.warning} isInactive={!reason.isActive} />
            <Text variant="title" isCentered>
                {reason.text}
            </Text>
            <Text color={colors.mutedText} isCentered>
                The boiler runs while any of its rooms needs heat.
            </Text>
        </Column>
    );
}

const styles = StyleSheet.create({
    panel: { paddingBottom: spacing.gap },
});
