import { router } from 'expo-router';
import { playHaptic } from '../../utils/haptics';
import { showToast } from '../../utils/toast';
import { UNASSIGNED_ZONE } from '../zones/zoneMembership';

export function announceAddedDevice(name) {
    playHaptic('success');
    showToast(`Added ${name}.`, { tone: 'success' });
}

/** Replaces the add-device screens with the device's zone, from which Back leads to the network's home. */
export function openAddedDeviceZone(getPath, zoneId) {
    router.dismissTo(getPath());
    router.push(getPath(`zones/${zoneId ?? UNASSIGNED_ZONE.id}`));
}
