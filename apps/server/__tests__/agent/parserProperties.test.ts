import { readdirSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildTelegramUpdates } from '../../../../dev/chat/buildTelegramUpdates';
import { buildWhatsAppWebhooks } from '../../../../dev/chat/buildWhatsAppWebhooks';
import {
  formatCallbackData,
  parseCallbackData,
} from '../../src/agent/telegram/callbackData';
import { extractRichMessage } from '../../src/agent/telegram/extractRichMessage';
import { parseTelegramUpdate } from '../../src/agent/telegram/parseTelegramUpdate';
import { parseWhatsAppWebhook } from '../../src/agent/whatsapp/parseWhatsAppWebhook';
import { FIXTURES_DIRECTORY, readFixture } from './support';

const OPTIONS = { seed: 20270108, numRuns: 1000 };
const PHONE_NUMBER_ID = '200000000000001';

const PROVIDERS = [
  {
    channel: 'telegram',
    buildPayloads: buildTelegramUpdates,
    parsePayload: body => [parseTelegramUpdate(body)].filter(Boolean),
  },
  {
    channel: 'whatsapp',
    buildPayloads: buildWhatsAppWebhooks,
    parsePayload: body => parseWhatsAppWebhook(body, PHONE_NUMBER_ID).envelopes,
  },
];

/** Lists every property of a JSON value, at any depth, as [parent, key]. */
function listProperties(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap(key => [
    [value, key],
    ...listProperties(value[key]),
  ]);
}

/** A fixture of `channel` in which one property has an arbitrary value. */
function createMutatedPayloadArbitrary(channel) {
  const fixtures = readdirSync(new URL(channel, FIXTURES_DIRECTORY)).map(
    fileName => readFixture(`${channel}/${fileName.replace('.json', '')}`),
  );
  return fc
    .tuple(fc.constantFrom(...fixtures), fc.nat(), fc.jsonValue())
    .map(([fixture, index, value]) => {
      const payload = JSON.parse(fixture);
      const properties = listProperties(payload);
      const [parent, key] = properties[index % properties.length];
      parent[key] = value;
      return payload;
    });
}

describe.each(PROVIDERS)(
  'the $channel parser',
  ({ channel, buildPayloads, parsePayload }) => {
    it('returns only events with a sender and an id, whatever the payload', () => {
      fc.assert(
        fc.property(
          fc.oneof(fc.jsonValue(), createMutatedPayloadArbitrary(channel)),
          payload => {
            for (const { chat, eventId } of parsePayload(payload)) {
              expect(chat).toEqual({
                channel,
                externalId: expect.stringMatching(/./),
              });
              expect(eventId).toMatch(/./);
            }
          },
        ),
        OPTIONS,
      );
    });

    it('returns any text unchanged', () => {
      fc.assert(
        fc.property(fc.string({ unit: 'binary' }), text => {
          const [payload] = buildPayloads('42', { text, files: [] });

          expect(parsePayload(payload)).toMatchObject([
            { chat: { externalId: '42' }, event: { type: 'message', text } },
          ]);
        }),
        OPTIONS,
      );
    });
  },
);

describe('a WhatsApp batch', () => {
  const readBatch = () =>
    JSON.parse(readFixture('whatsapp/batch-three-messages-and-a-status'));
  const listEventIds = batch =>
    parseWhatsAppWebhook(batch, PHONE_NUMBER_ID).envelopes.map(
      envelope => envelope.eventId,
    );
  const expectedIds = [
    'wamid.EXAMPLEIN0008',
    'wamid.EXAMPLEIN0009',
    'wamid.EXAMPLEIN0010',
  ];

  it('keeps its valid messages beside any malformed one', () => {
    fc.assert(
      fc.property(fc.jsonValue(), malformedMessage => {
        const batch = readBatch();
        batch.entry[0].changes[0].value.messages.unshift(malformedMessage);

        expect(listEventIds(batch)).toEqual(expectedIds);
      }),
      OPTIONS,
    );
  });

  it('is ordered by timestamp', () => {
    const batch = readBatch();
    batch.entry[0].changes[0].value.messages.reverse();

    expect(listEventIds(batch)).toEqual(expectedIds);
  });

  it('for another business number is skipped', () => {
    expect(parseWhatsAppWebhook(readBatch(), '999').envelopes).toEqual([]);
  });
});

it('the callback data of any move fits 64 bytes and parses back', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.uuid(), (itemId, categoryId) => {
      const action = { type: 'move', itemId, categoryId };
      const data = formatCallbackData(action);

      expect(Buffer.byteLength(data)).toBeLessThanOrEqual(64);
      expect(parseCallbackData(data)).toEqual(action);
    }),
    OPTIONS,
  );
});

it('a rich message nested 100,000 levels deep yields its outer text', () => {
  let nestedBlock = { text: 'Inner' };
  for (let depth = 0; depth < 100_000; depth++)
    nestedBlock = { blocks: [nestedBlock] };

  expect(
    extractRichMessage({ blocks: [{ text: 'Outer' }, nestedBlock] }).text,
  ).toBe('Outer');
});
