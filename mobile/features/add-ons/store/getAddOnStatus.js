import { listDataScopes } from '@ingle/domain/add-ons/scopes';
import { summarizeResult } from '../results/summarizeResult';

export function isPaused({ installation }) {
    return installation !== undefined && listDataScopes(installation.grantedScopes).length === 0;
}

function getRecordStatus({ errorCode, result }) {
    return errorCode ? { text: 'Couldn’t update', isWarning: true } : result && summarizeResult(result);
}

/** Returns `{ text, isWarning }`, or undefined with nothing to report. A warning from any site comes first. */
export function getAddOnStatus(addOn, records, gateways) {
    if (isPaused(addOn)) {
        return { text: 'Paused: all access is off' };
    }
    const reportingRecords = records.filter(
        (record) => record.addOnId === addOn.installation?.id && getRecordStatus(record),
    );
    const shownRecord = reportingRecords.find((record) => getRecordStatus(record).isWarning) ?? reportingRecords[0];
    if (!shownRecord) {
        return undefined;
    }
    const status = getRecordStatus(shownRecord);
    const gateway = gateways.length > 1 && gateways.find(({ id }) => id === shownRecord.hubId);
    return gateway ? { ...status, text: `${gateway.siteName}: ${status.text}` } : status;
}
