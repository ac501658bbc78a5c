// The app and a real server share a small CI machine. Locally, a flaky test fails.
if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

// The preset's version is a mock function, which would retain every call that React makes.
const nodePerformance = require('node:perf_hooks').performance;
performance.now = () => nodePerformance.now();

// react-native-modal causes this warning in every test file.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    printWarning(message, ...details);
};

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('./__tests__/support/fakeAsyncStorage'),
);

// Like iOS, and unlike the preset's mock, this Modal calls onDismiss once it is hidden.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useEffectEvent } = require('react');
  function FakeModal(props) {
    const notifyDismissed = useEffectEvent(() => props.onDismiss?.());
    useEffect(
      () => (props.visible ? () => notifyDismissed() : undefined),
      [props.visible],
    );
    return props.visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: FakeModal };
});
