import { expect, it } from 'vitest';
import { parseLinkUrl } from '../src';

it.each([
  ['example.com/soup', 'https://example.com/soup'],
  [' shop.example:8443?q=1 ', 'https://shop.example:8443?q=1'],
  ['bücher.example', 'https://bücher.example'],
  ['HTTP://Blog.example/Post/', 'HTTP://Blog.example/Post/'],
])('reads %j as %s', (input, expectedUrl) => {
  expect(parseLinkUrl(input)).toBe(expectedUrl);
});

it.each([
  '',
  'not a link',
  'soup',
  '3.14',
  'https://',
  'help@example.com',
  'javascript:alert(1)',
  'ftp://files.example',
])('refuses %j', input => {
  expect(parseLinkUrl(input)).toBeNull();
});
