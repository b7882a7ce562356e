import { Building2, House, Store, Trees, Warehouse } from '../../components/icons';

const ICONS_BY_NAME_PATTERN = [
    [/shop|store|caf[eé]|studio/i, Store],
    [/cabin|cottage|chalet|lodge|farm|garden/i, Trees],
    [/office|work|flat|apartment/i, Building2],
    [/garage|barn|shed|warehouse/i, Warehouse],
];

export function getNetworkIcon({ name }) {
    return ICONS_BY_NAME_PATTERN.find(([pattern]) => pattern.test(name))?.[1] ?? House;
}
