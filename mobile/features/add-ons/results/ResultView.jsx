import { listDataScopes } from '@ingle/domain/add-ons/scopes';
import { router } from 'expo-router';
import { useNetwork } from '../../../hooks/useNetwork';
import { formatCount } from '../../../utils/formatText';
import { describeScopes } from '../addOnAppearance';
import { AddOnEmptyState } from '../AddOnEmptyState';
import { AnomaliesResult } from './AnomaliesResult';
import { EnergyReportResult } from './EnergyReportResult';
import { NotesResult } from './NotesResult';
import { RoutinesResult } from './RoutinesResult';

export function NoDevicesResult({ addOn }) {
    const { getPath } = useNetwork();
    const scopes = describeScopes(listDataScopes(addOn.installation.grantedScopes));
    return (
        <AddOnEmptyState
            addOn={addOn}
            title="No devices to work with"
            message={`It found nothing that it can use under ${scopes}. Add a device, or change its access.`}
            actionLabel="Add a device"
            onAction={() => router.push(getPath('add-device'))}
        />
    );
}

function TooLittleHistoryResult({ addOn, result }) {
    return (
        <AddOnEmptyState
            addOn={addOn}
            title="Still collecting history"
            message={`It needs at least ${formatCount(result.requiredDayCount, 'full day')} of readings to tell you anything useful. It checks again by itself.`}
        />
    );
}

function UnsupportedResult({ addOn }) {
    return (
        <AddOnEmptyState
            addOn={addOn}
            isInactive
            title="Update Ingle"
            message="This needs a newer version of the app."
        />
    );
}

const VIEWS_BY_KIND = {
    noDevices: NoDevicesResult,
    tooLittleHistory: TooLittleHistoryResult,
    notes: NotesResult,
    energyReport: EnergyReportResult,
    anomalies: AnomaliesResult,
    routines: RoutinesResult,
};

export function ResultView({ addOn, result }) {
    const KindView = VIEWS_BY_KIND[result.kind] ?? UnsupportedResult;
    return <KindView addOn={addOn} result={result} />;
}
