import packageJson from '../package.json';
import { SEARCH_COMMAND } from '../src/shared/commands';

export const ICON_FILES = Object.fromEntries(
  [16, 32, 48, 128].map(size => [size, `icon-${size}.png`]),
);

export function createManifest(serverOrigin: string) {
  return {
    manifest_version: 3,
    name: 'Tuckaway',
    version: packageJson.version,
    description:
      'Save any page in one click, have it sorted for you, and find it by describing it.',
    // The first version with `chrome.action.openPopup`.
    minimum_chrome_version: '127',
    icons: ICON_FILES,
    // Without `default_popup`, a click reaches the service worker, which saves while the popup opens.
    action: {
      default_title: 'Save to Tuckaway',
      default_icon: ICON_FILES,
    },
    background: { service_worker: 'background.js' },
    permissions: [
      'activeTab',
      'alarms',
      'contextMenus',
      'scripting',
      'storage',
      'unlimitedStorage',
    ],
    host_permissions: [`${serverOrigin}/*`],
    commands: {
      _execute_action: { suggested_key: { default: 'Alt+Shift+S' } },
      [SEARCH_COMMAND]: {
        suggested_key: { default: 'Alt+Shift+F' },
        description: 'Search your saves',
      },
    },
  };
}
