import {
  listTextChunks,
  type Chunk,
  type IndexableItem,
} from './listItemChunks';

export const MAX_EMBEDDED_CHUNK_COUNT = 8;
/** Short leading chunks, such as a caption and a page description, share the main vector. */
const MIN_OPENING_LENGTH = 300;

/** Returns at most `count` values at even intervals, ending with the last one. */
function sampleEvenly<Value>(values: Value[], count: number): Value[] {
  const getIntervalIndex = (index: number) =>
    Math.floor((index * count) / values.length);
  return values.filter(
    (_, index) => getIntervalIndex(index + 1) > getIntervalIndex(index),
  );
}

/** The main chunk (title and opening), then chunks spread over the rest of the text. */
export function selectEmbeddedChunks(
  item: IndexableItem,
): Pick<Chunk, 'chunkIndex' | 'text'>[] {
  let opening = '';
  const laterChunks: Chunk[] = [];
  for (const chunk of listTextChunks(item)) {
    if (opening.length >= MIN_OPENING_LENGTH) laterChunks.push(chunk);
    else opening = `${opening} ${chunk.text}`.trim();
  }

  const text = opening.startsWith(item.title)
    ? opening
    : `${item.title}. ${opening}`;
  return [
    { chunkIndex: 0, text },
    ...sampleEvenly(laterChunks, MAX_EMBEDDED_CHUNK_COUNT - 1),
  ];
}
