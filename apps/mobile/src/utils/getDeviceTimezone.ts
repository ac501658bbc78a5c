/** Returns an IANA name, such as `Europe/Lisbon`. */
export function getDeviceTimezone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
