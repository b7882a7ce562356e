import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { ConnectionBanner } from '../networks/ConnectionBanner';
import { PlanLimitNotice } from '../plans/PlanLimitNotice';
import { RADIO_APPEARANCES } from './radioAppearance';

export function InclusionFrame({ kind, hubId, stepNumber, onBack, footer, children }) {
    const title = `Add a ${RADIO_APPEARANCES[kind].name} device`;
    const header = <PageHeader title={title} subtitle={stepNumber && `Step ${stepNumber} of 3`} onBack={onBack} />;

    return (
        <Screen header={header} footer={footer}>
            <ConnectionBanner hubId={hubId} />
            <PlanLimitNotice limitName="devices" />
            {children}
        </Screen>
    );
}
