import type { Notifications } from '../../../apps/mobile/src/device/notifications';
import { createFakeNotifications } from '../../device/createFakeNotifications';

const BANNER_DURATION_MS = 10_000;
const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; z-index: 10000; padding: 16px; border: 0;
  border-radius: 20px; box-shadow: 0 4px 16px #0004; color-scheme: light dark;
  background: Canvas; font: 16px Roboto, system-ui; text-align: start; cursor: pointer`;

/** Draws a banner when the server sends a reminder. Scheduled notifications never fire here. */
export function createBrowserNotifications(): Notifications {
  const notifications = createFakeNotifications(({ title, body, deepLink }) => {
    const banner = document.createElement('button');
    banner.textContent = `${title}: ${body}`;
    banner.style.cssText = BANNER_STYLE;
    banner.onclick = () => {
      banner.remove();
      notifications.tapNotification(deepLink);
    };
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  });
  notifications.system.settings.isAllowed = true;
  return notifications;
}
