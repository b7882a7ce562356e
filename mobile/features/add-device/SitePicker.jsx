import { PillGroup } from '../../components/PillGroup';
import { SectionHeader } from '../../components/SectionHeader';

/** Chooses the site of `target`, the result of `useNewDeviceHub`, where there is more than one. */
export function SitePicker({ target: { gateways, hubId, selectHub } }) {
    if (gateways.length < 2) {
        return null;
    }
    const options = gateways.map(({ id, siteName }) => ({ value: id, label: siteName }));
    return (
        <>
            <SectionHeader title="Site" />
            <PillGroup label="Site" options={options} value={hubId} onChange={selectHub} />
        </>
    );
}
