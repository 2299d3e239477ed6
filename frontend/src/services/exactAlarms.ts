/** Opens the system's switch for punctual alerts, where there is one. */
export const openExactAlarmSettings: (() => void) | null = null;

/** Offers that switch once, where it is off to begin with. */
export const offerExactAlarms = async (): Promise<void> => undefined;
