import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useHubSelector } from '../../hooks/useHubSelector';
import { useLink } from '../../hooks/useLink';
import { useNetwork } from '../../hooks/useNetwork';
import { ThermostatCard } from '../climate/ThermostatCard';
import { SnapshotGate } from '../devices/SnapshotGate';
import { TileGridScreen } from '../devices/TileGridScreen';
import { useResourceIds } from '../devices/useResourceIds';
import { ConnectionBanner } from '../networks/ConnectionBanner';
import { PlanUsageBar } from '../plans/PlanUsageBar';
import { ScenePills } from '../scenes/ScenePills';
import { EmptyHome } from './EmptyHome';
import { HomeHeader } from './HomeHeader';
import { SummaryChips } from './SummaryChips';
import { SHARED_SECTION_TITLE } from './useZoneNames';
import { ZoneSection } from './ZoneSection';

function ZonesHome() {
    const { isOwner } = useNetwork();
    const { hasSnapshot } = useLink();
    const hasResources = useHubSelector('resources', (resources) => resources.length > 0);

    return (
        <Screen header={<HomeHeader />} hasTabBar isWide>
            <SummaryChips />
            <ConnectionBanner />
            {!hasResources && (
                <SnapshotGate>
                    <EmptyHome />
                </SnapshotGate>
            )}
            {hasSnapshot && (
                <>
                    <ThermostatCard />
                    <ScenePills />
                    {(hasResources || isOwner) && <ZoneSection />}
                </>
            )}
            {isOwner && <PlanUsageBar />}
        </Screen>
    );
}

/** A member who was granted single resources sees their tiles, and no zones. */
function SharedResourcesHome() {
    const resourceIds = useResourceIds(() => true);
    const listHeader = (
        <>
            <SummaryChips />
            <ConnectionBanner />
            <ScenePills />
            {resourceIds.length > 0 && <SectionHeader title={SHARED_SECTION_TITLE} />}
        </>
    );
    return (
        <TileGridScreen
            header={<HomeHeader />}
            hasTabBar
            resourceIds={resourceIds}
            emptyState={<EmptyHome />}
            ListHeaderComponent={listHeader}
        />
    );
}

export function HomeScreen() {
    const { membership } = useNetwork();
    return membership.accessMode === 'resources' ? <SharedResourcesHome /> : <ZonesHome />;
}
