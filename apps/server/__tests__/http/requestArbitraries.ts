import fc from 'fast-check';
import { encodeCursor } from '../../src/http/cursor';

const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

const malformedText = fc.oneof(
  fc.constantFrom(
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '\\',
    "'",
    '"',
    ':*',
    '\r\n',
    '__proto__',
    'constructor',
    '-1',
    '1e99',
    UNKNOWN_ID,
    'İ'.repeat(40),
    'a'.repeat(501),
  ),
  fc.string({ unit: 'binary' }),
);
const malformedValue = fc.oneof(
  malformedText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.array(malformedText, { maxLength: 3 }),
  fc.constant(undefined),
);
const extremeTimestamp = fc.constantFrom(
  '0000-01-01T00:00:00Z',
  '2030-02-30T00:00:00Z',
  '2030-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59-12:00',
  `2030-01-01T00:00:00.${'9'.repeat(200)}Z`,
);
const malformedUrl = fc.constantFrom(
  'https://',
  'https://www./',
  'https://a.example:99999',
  'https://a.example/%',
  'https://a.example/?%ff=%00#%',
  'https://%00@a.example',
);
const malformedCursor = fc
  .record({
    id: fc.constant(UNKNOWN_ID),
    savedAt: extremeTimestamp,
    fireAt: extremeTimestamp,
    offset: fc.maxSafeInteger(),
  })
  .map(encodeCursor);

const EDGE_CASES_BY_FIELD = {
  cursor: malformedCursor,
  fireAt: extremeTimestamp,
  from: extremeTimestamp,
  savedAt: extremeTimestamp,
  to: extremeTimestamp,
  url: malformedUrl,
  previewImageUrl: malformedUrl,
  text: malformedUrl,
};

/** Usually keeps `validValue`, so that a request's one malformed field gets past the others' checks. */
function createFieldArbitrary(name, validValue) {
  const edgeCase =
    EDGE_CASES_BY_FIELD[name] ??
    malformedText.map(text => `${validValue ?? ''}${text}`);
  return fc.oneof(
    {
      weight: 10,
      arbitrary: name === 'id' ? fc.uuid() : fc.constant(validValue),
    },
    { weight: 1, arbitrary: edgeCase },
    { weight: 1, arbitrary: malformedValue },
  );
}

function encodeUrlComponent(value) {
  return encodeURIComponent(String(value).toWellFormed());
}

function createPathArbitrary(pattern, validIdByCollection) {
  const segments = pattern.split('/');
  const segmentArbitraries = segments.map((segment, index) =>
    segment.startsWith(':')
      ? fc.oneof(
          {
            weight: 8,
            arbitrary: fc.constant(
              validIdByCollection[segments[index - 1]] ?? UNKNOWN_ID,
            ),
          },
          { weight: 1, arbitrary: malformedText.map(encodeUrlComponent) },
          { weight: 1, arbitrary: fc.constantFrom('%', '%00', '%ff') },
        )
      : fc.constant(segment),
  );
  return fc.tuple(...segmentArbitraries).map(parts => parts.join('/'));
}

/** An array becomes a repeated parameter. */
function encodeForm(fields) {
  const entries = Object.entries(fields).flatMap(([name, value]) =>
    [value ?? []]
      .flat()
      .map(part => [
        name,
        typeof part === 'string' ? part : JSON.stringify(part),
      ]),
  );
  return new URLSearchParams(entries).toString();
}

function createBodyArbitrary(fields) {
  const json = fc.constant('application/json');
  return fc.oneof(
    {
      weight: 10,
      arbitrary: fc.record({
        contentType: json,
        text: fields.map(value => JSON.stringify(value)),
      }),
    },
    { weight: 1, arbitrary: fc.record({ contentType: json, text: fc.json() }) },
    {
      weight: 1,
      arbitrary: fc.record({
        contentType: fc.constant('application/x-www-form-urlencoded'),
        text: fields.map(encodeForm),
      }),
    },
    {
      weight: 1,
      arbitrary: fc.record({
        contentType: fc.constantFrom(
          'application/json',
          'application/json; charset=unknown',
          'multipart/form-data; boundary=x',
          'text/plain',
        ),
        text: malformedText,
      }),
    },
  );
}

export function createRequestArbitrary(
  route,
  { validFields, validIdByCollection },
) {
  const [method, pattern] = route.split(' ');
  const fields = fc.record(
    Object.fromEntries(
      Object.entries(validFields).map(([name, value]) => [
        name,
        createFieldArbitrary(name, value),
      ]),
    ),
  );
  return fc.record({
    method: fc.constant(method),
    path: createPathArbitrary(pattern, validIdByCollection),
    ...(method === 'GET'
      ? { query: fields.map(encodeForm) }
      : { body: createBodyArbitrary(fields) }),
  });
}
