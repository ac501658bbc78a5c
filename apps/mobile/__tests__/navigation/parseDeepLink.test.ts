import {
  buildAppLink,
  buildWebLink,
  DEEP_LINK_TARGETS,
} from '@tuckaway/contract';
import fc from 'fast-check';
import { parseDeepLink } from '../../src/navigation/parseDeepLink';

test('every link that the contract builds is parsed back, whatever follows the id', () => {
  const property = fc.property(
    fc.constantFrom(...DEEP_LINK_TARGETS),
    fc.uuid(),
    fc.constantFrom('', '/', '?utm_source=chat', '/#top'),
    (target, id, suffix) => {
      const webLink = buildWebLink('https://tuckaway.example', target, id);
      expect(parseDeepLink(buildAppLink(target, id) + suffix)).toEqual({
        target,
        id,
      });
      expect(parseDeepLink(webLink + suffix)).toEqual({ target, id });
    },
  );

  fc.assert(property, { seed: 1 });
});

test.each([
  'tuckaway://',
  'tuckaway://item/',
  'tuckaway://unknown/1',
  'tuckaway://item/../me',
  'tuckaway://item/1%2Ffile',
  'other://item/1',
  'https://tuckaway.example/',
])('%s is not a deep link', url => {
  expect(parseDeepLink(url)).toBeNull();
});
