import { StepScreen } from '../../components/StepScreen';
import { ConnectionBanner } from '../networks/ConnectionBanner';
import { PlanLimitNotice } from '../plans/PlanLimitNotice';
import { RADIO_APPEARANCES } from './radioAppearance';

export function InclusionFrame({ kind, hubId, stepNumber, children, ...screenProps }) {
    const title = `Add a ${RADIO_APPEARANCES[kind].name} device`;

    return (
        <StepScreen title={title} subtitle={stepNumber && `Step ${stepNumber} of 3`} {...screenProps}>
            <ConnectionBanner hubId={hubId} />
            <PlanLimitNotice limitName="devices" />
            {children}
        </StepScreen>
    );
}
