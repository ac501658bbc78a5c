import { act, renderHook } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { useModal } from '../../src/components/useModal';

const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

let modal;

beforeEach(() => {
  dismissKeyboard.mockClear();
  modal = renderHook(useModal).result.current;
  act(() => modal.open());
});

test('opening a modal dismisses the keyboard', () => {
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('opening a modal that is already open keeps its keyboard', () => {
  dismissKeyboard.mockClear();

  act(() => modal.open());

  expect(dismissKeyboard).not.toHaveBeenCalled();
});

test('closeThen runs its action only after the modal is dismissed', () => {
  const action = jest.fn();

  act(() => modal.closeThen(action));
  expect(action).not.toHaveBeenCalled();

  act(() => modal.handleDismissed());
  expect(action).toHaveBeenCalledTimes(1);
});
