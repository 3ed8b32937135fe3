import * as Haptics from 'expo-haptics';

const HAPTICS = {
    success: () =>
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    error: () =>
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
    impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
    selection: () => Haptics.selectionAsync(),
};

export function playHaptic(name: keyof typeof HAPTICS): void {
    void HAPTICS[name]();
}
