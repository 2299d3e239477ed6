import * as Haptics from "expo-haptics";

// A phone without a motor rejects; a missing tick is never worth an error.
const feel = (effect: Promise<void>) => void effect.catch(() => undefined);

export const haptics = {
  tick: () => feel(Haptics.selectionAsync()),
  success: () => feel(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
