/** A browser follows the system's time zone by itself. */
export const followTimeZone = (): void => undefined;
