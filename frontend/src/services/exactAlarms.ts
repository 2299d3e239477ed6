/** Opens the system's switch for punctual alerts, where there is one. */
export const openExactAlarmSettings: (() => void) | null = null;
