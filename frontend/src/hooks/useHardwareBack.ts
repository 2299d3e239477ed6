/** Only Android has a back button. */
export const useHardwareBack = (_onBack: (() => void) | null): void => undefined;
