import type { SystemSettings } from '../../apps/mobile/src/device/systemSettings';

interface FakeSystemSettings extends SystemSettings {
  getOpenCount: () => number;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  let openCount = 0;

  return {
    getOpenCount: () => openCount,
    openAppSettings() {
      openCount++;
      return Promise.resolve();
    },
  };
}
