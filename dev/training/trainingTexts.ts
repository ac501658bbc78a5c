import { readFileSync } from 'node:fs';
import { hashText } from '../../apps/server/src/crypto/secrets';
import {
  TOPICS,
  type Topic,
} from '../../apps/server/src/pipeline/topics/topics';

const TERMS_PER_TEXT = 4;

/** Each line of an example file is `<topic name>: <text>`. */
function listExamples({ subject, name }: Topic): string[] {
  const prefix = `${name}: `;
  return readFileSync(
    new URL(`examples/${subject}.txt`, import.meta.url),
    'utf8',
  )
    .split('\n')
    .filter(line => line.startsWith(prefix))
    .map(line => line.slice(prefix.length));
}

function listTermGroups({ keywords, strongCues }: Topic): string[] {
  const terms = [keywords, strongCues].flatMap(list => list?.split(', ') ?? []);
  return Array.from(
    { length: Math.ceil(terms.length / TERMS_PER_TEXT) },
    (_, index) =>
      terms
        .slice(index * TERMS_PER_TEXT, (index + 1) * TERMS_PER_TEXT)
        .join(', '),
  );
}

export function listTrainingTexts(topic: Topic): string[] {
  return [...listExamples(topic), ...listTermGroups(topic)];
}

export function hashTrainingTexts(): string {
  return hashText(
    JSON.stringify(TOPICS.map(topic => [topic.name, listTrainingTexts(topic)])),
  );
}
