import * as Haptics from 'expo-haptics'

const effects = {
    selection: () => Haptics.selectionAsync(),
    light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
}

export function playHaptic(effect: keyof typeof effects): void {
    // A device without a haptic engine rejects; the visual feedback is sufficient there.
    effects[effect]().catch(() => undefined)
}
