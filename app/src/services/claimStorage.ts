/** A phone runs one copy of an app, and its screens and its task share one runtime. */
export const claimStorage = (): Promise<void> => Promise.resolve();
