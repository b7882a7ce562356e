import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
    selection: () => Haptics.selectionAsync(),
    impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** `effect` is 'selection' (modes, steps), 'impact' (power, scenes, locks), 'success' or 'error'. */
export function playHaptic(effect) {
    HAPTIC_EFFECTS[effect]();
}
