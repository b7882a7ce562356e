import { IconButton } from '../../components/IconButton';
import { Minus, Plus } from '../../components/icons';
import { Row } from '../../components/Row';
import { spacing } from '../../constants/theme';

const STEPS = [
    { sign: -1, icon: Minus, verb: 'Lower' },
    { sign: 1, icon: Plus, verb: 'Raise' },
];

/** The minus and plus buttons for one setpoint of `draft`, the result of `useSetpointDraft`. */
export function StepButtons({ draft, attribute, name, size, disabledReason, style }) {
    return (
        <Row gap={size ? spacing.card : spacing.small} style={style}>
            {STEPS.map(({ sign, icon, verb }) => (
                <IconButton
                    key={sign}
                    icon={icon}
                    label={`${verb} ${name}`}
                    size={size}
                    repeatsWhenHeld
                    isDisabled={draft.getSteppedDegrees(attribute, sign) === null}
                    disabledReason={disabledReason}
                    onPress={() => draft.stepSetpoint(attribute, sign)}
                />
            ))}
        </Row>
    );
}
