import { AirVent, Fan, Footprints, Heater, Zap } from '../../../components/icons';

export const EQUIPMENT_OPTIONS = [
    { value: 'radiator', icon: Heater, label: 'Radiators', description: 'Hot water from a boiler' },
    { value: 'electric', icon: Zap, label: 'Electric heater', description: 'A panel, baseboard or plug-in heater' },
    { value: 'forcedAir', icon: AirVent, label: 'Warm air', description: 'A furnace that blows through vents' },
    {
        value: 'underfloor',
        icon: Footprints,
        label: 'Underfloor heating',
        description: 'Slow to warm up and to cool down',
    },
    { value: 'heatPump', icon: Fan, label: 'Heat pump', description: 'Has an outdoor unit with a compressor' },
];
