import {
    Baby,
    Bath,
    BedDouble,
    Car,
    CookingPot,
    DoorOpen,
    House,
    Inbox,
    Monitor,
    Sofa,
    Trees,
    Utensils,
    WashingMachine,
} from '../../components/icons';
import { colors, zoneTints } from '../../constants/theme';

export const ZONE_ICONS = [
    { value: 'house', label: 'House', icon: House, tint: zoneTints.violet },
    {
        value: 'livingRoom',
        label: 'Sofa',
        icon: Sofa,
        tint: zoneTints.violet,
        namePattern: /living|lounge|sitting|family/i,
    },
    { value: 'nursery', label: 'Baby', icon: Baby, tint: zoneTints.rose, namePattern: /nursery|baby|kid|child/i },
    { value: 'bedroom', label: 'Bed', icon: BedDouble, tint: zoneTints.blue, namePattern: /bed|guest/i },
    { value: 'kitchen', label: 'Cooking pot', icon: CookingPot, tint: zoneTints.teal, namePattern: /kitchen|pantry/i },
    { value: 'diningRoom', label: 'Cutlery', icon: Utensils, tint: zoneTints.amber, namePattern: /dining/i },
    { value: 'hallway', label: 'Door', icon: DoorOpen, tint: zoneTints.rose, namePattern: /hall|entr|porch|landing/i },
    { value: 'bathroom', label: 'Bath', icon: Bath, tint: zoneTints.blue, namePattern: /bath|shower|toilet/i },
    { value: 'office', label: 'Computer', icon: Monitor, tint: zoneTints.amber, namePattern: /office|stud|work/i },
    {
        value: 'cellar',
        label: 'Washing machine',
        icon: WashingMachine,
        tint: zoneTints.teal,
        namePattern: /laundry|utility|cellar|basement/i,
    },
    { value: 'garage', label: 'Car', icon: Car, tint: zoneTints.amber, namePattern: /garage|drive/i },
    { value: 'garden', label: 'Trees', icon: Trees, tint: zoneTints.teal, namePattern: /garden|yard|patio|outside/i },
];

const UNASSIGNED_ICON = { icon: Inbox, tint: colors.mutedText };

/** Returns the zone's entry in ZONE_ICONS: the chosen one, or else the one that its name suggests. */
export function getZoneAppearance(zone) {
    if (zone.isUnassigned) {
        return UNASSIGNED_ICON;
    }
    return (
        ZONE_ICONS.find(({ value }) => value === zone.icon) ??
        ZONE_ICONS.find(({ namePattern }) => namePattern?.test(zone.name)) ??
        ZONE_ICONS[0]
    );
}

export function getZoneIcon(zone) {
    return getZoneAppearance(zone).icon;
}
