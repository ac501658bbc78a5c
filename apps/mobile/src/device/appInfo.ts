export interface AppInfo {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  /** The version and the build number, such as `1.0.0 (7)`. */
  version: string;
}
