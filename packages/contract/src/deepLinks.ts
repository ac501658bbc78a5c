/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'app.tuckaway';

export const APP_SCHEME = 'tuckaway';

/**
 * Each target opens as `tuckaway://<target>/<id>` and as `<public URL>/<target>/<id>`.
 * `s` is a share link.
 */
export const DEEP_LINK_TARGETS = [
  'item',
  'category',
  'reminder',
  'space',
  'invite',
  's',
] as const;
export type DeepLinkTarget = (typeof DEEP_LINK_TARGETS)[number];

export function buildAppLink(target: DeepLinkTarget, id: string): string {
  return `${APP_SCHEME}://${target}/${id}`;
}

/** Chats and mail clients make only HTTP links tappable. */
export function buildWebLink(
  publicUrl: string,
  target: DeepLinkTarget,
  id: string,
): string {
  return `${publicUrl}/${target}/${id}`;
}
