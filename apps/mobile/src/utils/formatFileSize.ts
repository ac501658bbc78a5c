const UNIT_FACTOR = 1024;

/** Returns "12 KB", "3.4 MB" or "1.2 GB". */
export function formatFileSize(byteCount: number): string {
  const kilobytes = byteCount / UNIT_FACTOR;
  if (kilobytes < UNIT_FACTOR) return `${Math.ceil(kilobytes)} KB`;

  const megabytes = kilobytes / UNIT_FACTOR;
  return megabytes < UNIT_FACTOR
    ? `${megabytes.toFixed(1)} MB`
    : `${(megabytes / UNIT_FACTOR).toFixed(1)} GB`;
}
