export interface SystemSettings {
  /** Opens the app's page in the system settings, where permissions are granted. */
  openAppSettings: () => Promise<void>;
}
