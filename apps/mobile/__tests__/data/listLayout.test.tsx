import { screen } from '@testing-library/react-native';
import { deleteItem } from '../../src/items/itemActions';
import { createUser, renderApp } from '../support';

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

test('a list ignores the late layout event of a removed row', async () => {
  const user = await createUser();
  const item = await user.createItem({ title: 'Lemon pasta' });
  const app = await renderApp({ user });
  const handleLayout = findLayoutHandler(
    await screen.findByText('Lemon pasta'),
  );

  await app.dispatch(deleteItem(item));
  await screen.findByText('Save your first thing');

  const layout = { x: 0, y: 0, width: 400, height: 100 };
  expect(() => handleLayout({ nativeEvent: { layout } })).not.toThrow();
});
