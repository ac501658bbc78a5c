import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import Banner from '../../src/components/Banner';
import Text from '../../src/components/Text';
import TextField from '../../src/components/TextField';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('a field announces its error when the error appears', () => {
  render(<TextField label="Name" />);

  screen.rerender(<TextField label="Name" error="Enter a name." />);

  expect(announce.mock.calls).toEqual([['Enter a name.']]);
});

test.each(['warning', 'error'])('a banner with tone %s is announced', tone => {
  render(<Banner tone={tone} message="Not saved." />);

  expect(announce.mock.calls).toEqual([['Not saved.']]);
});

test('an informational banner does not interrupt the screen reader', () => {
  render(<Banner message="Shared with a link" />);

  expect(announce).not.toHaveBeenCalled();
});

test.each([
  ['body', 3],
  ['title', 2],
])('%s text follows the system text size up to %i times', (variant, scale) => {
  render(<Text variant={variant}>Recipes</Text>);

  expect(screen.getByText('Recipes')).toHaveProp(
    'maxFontSizeMultiplier',
    scale,
  );
});

test('typed text follows the system text size as far as body text does', () => {
  render(<TextField label="Name" />);

  expect(screen.getByLabelText('Name')).toHaveProp('maxFontSizeMultiplier', 3);
});
