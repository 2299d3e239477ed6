/** A phone runs one copy of the app, so its database is always free. */
export const claimDatabase = (): Promise<void> => Promise.resolve();
