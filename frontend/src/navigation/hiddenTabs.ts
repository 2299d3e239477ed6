/** A phone detaches hidden tabs by default. */
export const detachHiddenTabs = (): void => undefined;
