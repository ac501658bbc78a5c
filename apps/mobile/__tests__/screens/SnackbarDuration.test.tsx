import { configureStore } from '@reduxjs/toolkit';
import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Provider } from 'react-redux';
import SnackbarHost from '../../src/navigation/SnackbarHost';
import { showSnackbar, snackbarSlice } from '../../src/store/snackbar';

const UNDO_ACTION = { label: 'Undo', dispatches: { type: 'undo' } };

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

function renderSnackbar({ action, hasScreenReader }) {
  jest
    .mocked(AccessibilityInfo.isScreenReaderEnabled)
    .mockResolvedValue(hasScreenReader);
  const store = configureStore({
    reducer: { snackbar: snackbarSlice.reducer },
  });
  store.dispatch(showSnackbar({ text: 'Deleted', action }));
  render(
    <Provider store={store}>
      <SnackbarHost clearance={0} />
    </Provider>,
  );
}

test.each([
  {
    name: 'a message with an action',
    action: UNDO_ACTION,
    hasScreenReader: false,
    durationMs: 6_000,
  },
  {
    name: 'with a screen reader, a message with an action',
    action: UNDO_ACTION,
    hasScreenReader: true,
    durationMs: 20_000,
  },
  {
    name: 'with a screen reader, a message without an action',
    hasScreenReader: true,
    durationMs: 6_000,
  },
])('$name stays for $durationMs ms', async ({ durationMs, ...options }) => {
  renderSnackbar(options);

  await act(() => jest.advanceTimersByTimeAsync(durationMs - 1));
  expect(screen.getByText('Deleted')).toBeVisible();

  await act(() => jest.advanceTimersByTimeAsync(1));
  expect(screen.queryByText('Deleted')).toBeNull();
});
