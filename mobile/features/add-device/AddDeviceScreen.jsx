import { router } from 'expo-router';
import { Banner } from '../../components/Banner';
import { Lock } from '../../components/icons';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PageHeader } from '../../components/PageHeader';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { colors } from '../../constants/theme';
import { useHubs } from '../../hooks/useHubs';
import { useNetwork } from '../../hooks/useNetwork';
import { ConnectionBanner } from '../networks/ConnectionBanner';
import { NoGatewayNote } from '../networks/NoGatewayNote';
import { PlanLimitNotice } from '../plans/PlanLimitNotice';
import { PlanUsageBar } from '../plans/PlanUsageBar';
import { usePlanUsage } from '../plans/usePlanUsage';
import { getGatewayOption, listDeviceOptions } from './deviceOptions';

function OptionRow({ option: { subpath, icon, color, title, description, unavailableReason } }) {
    const { canEdit, getPath } = useNetwork();
    // A dimmed row would make its reason hard to read.
    if (unavailableReason) {
        return (
            <ListRow
                role="button"
                aria-disabled
                icon={icon}
                color={colors.mutedText}
                title={title}
                titleColor={colors.mutedText}
                subtitle={unavailableReason}
            />
        );
    }
    return (
        <ListRow
            icon={icon}
            color={color}
            title={title}
            subtitle={description}
            isDisabled={!canEdit}
            onPress={() => router.push(getPath(`add-device/${subpath}`))}
        />
    );
}

export function AddDeviceScreen() {
    const { network, membership, isOwner } = useNetwork();
    const hasGateway = useHubs().gateways.length > 0;
    const { isReached: isLimitReached } = usePlanUsage().devices;
    const deviceOptions = listDeviceOptions({ isDeveloper: membership.isDeveloper, hasGateway, isLimitReached });

    const gatewaySection = (
        <>
            <SectionHeader title={hasGateway ? 'Sites' : 'Start here'} />
            <ListGroup>
                <OptionRow option={getGatewayOption({ hasGateway })} />
            </ListGroup>
        </>
    );

    return (
        <Screen header={<PageHeader title="Add a device" subtitle={network.name} />}>
            {!isOwner && <Banner icon={Lock} title="Only the owner can add devices." />}
            <ConnectionBanner />
            <PlanLimitNotice limitName="devices" />
            {!hasGateway && gatewaySection}
            <SectionHeader title="Devices" />
            <ListGroup>
                {deviceOptions.map((option) => (
                    <OptionRow key={option.subpath} option={option} />
                ))}
            </ListGroup>
            {hasGateway ? gatewaySection : <NoGatewayNote />}
            <PlanUsageBar />
        </Screen>
    );
}
