/** What a platform calls its own services. App Review refuses an app that names another platform's. */
export interface PlatformWords {
  /** As in "Cancel it in …". */
  store: string;
  /** Where the store lists the trainee's subscriptions. */
  subscriptionsUrl: string | null;
  /** As in "Save workouts to …". */
  health: string;
  /** As in "…, then turn it on again". */
  allowHealth: string;
  healthMissing: string;
}

/** For the browser, which has no store or health store of its own. */
export const PLATFORM: PlatformWords = {
  store: "your phone's app store",
  subscriptionsUrl: null,
  health: "your health app",
  allowHealth: "Allow this app under Health in your phone's system settings",
  healthMissing: "no health store was found",
};
