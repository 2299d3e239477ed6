/** A live region speaks for itself here. */
export const useAnnouncement = (_message: string | null): void => undefined;
