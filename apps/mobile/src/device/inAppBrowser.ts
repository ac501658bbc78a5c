export interface InAppBrowser {
  /** `url` must be an HTTP or HTTPS URL. */
  openUrl: (url: string) => Promise<void>;
}
