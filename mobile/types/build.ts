/** What app.config.ts hands to the running app, as Expo's `extra`. */
export type BuildSettings = {
  serverUrl: string;
  tileUrl?: string;
  userAgent: string;
  hasFirebase: boolean;
};
