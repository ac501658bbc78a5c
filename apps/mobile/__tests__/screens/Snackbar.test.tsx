import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createUser, pressButton } from '../support';
import {
  createNoteInCategory,
  openCategory,
  pressControl,
} from './support/interactions';

const FOOTER_HEIGHT = 200;

/** Sums the bottom margins of `element` and its ancestors. */
function getBottomOffset(element) {
  if (!element) return 0;
  const { marginBottom = 0 } = StyleSheet.flatten(element.props.style) ?? {};
  const isHostElement = typeof element.type === 'string';
  return (isHostElement ? marginBottom : 0) + getBottomOffset(element.parent);
}

test("the snackbar stays above a screen's footer", async () => {
  const user = await createUser();
  await createNoteInCategory(user, 'Recipes', { title: 'Lemon pasta' });
  await createNoteInCategory(user, 'Recipes', { title: 'Onion soup' });
  await openCategory(user, 'Recipes');
  await pressButton('Select');
  await pressControl('Onion soup', 'checkbox');
  await pressButton('Delete');
  await pressButton('Select');
  await pressControl('Lemon pasta', 'checkbox');

  fireEvent(screen.getByRole('button', { name: 'Move' }), 'layout', {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });

  expect(getBottomOffset(screen.getByText('Deleted'))).toBeGreaterThan(
    FOOTER_HEIGHT,
  );
});
