import * as Haptics from 'expo-haptics';

export const tick = () => Haptics.selectionAsync();
export const succeed = () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
