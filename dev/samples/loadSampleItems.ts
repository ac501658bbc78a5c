import { randomUUID } from 'node:crypto';
import { createItem } from '../../apps/server/src/items/createItem';
import { setItemLike } from '../../apps/server/src/items/editQueries';
import type { NewItem } from '../../apps/server/src/items/newItem';
import type { Services } from '../../apps/server/src/services';
import { addDuration } from '../../apps/server/src/time/addDuration';
import type { Sample } from './sample';
import { SAMPLE_FILES } from './sampleFiles';
import { SAMPLE_NOTES } from './sampleNotes';
import { SAMPLE_LINKS } from './serveSampleLinks';

type SampleContent = Omit<NewItem, 'id' | 'savedVia'>;

function getOrigin({
  via,
}: Sample): Pick<NewItem, 'savedVia' | 'agentChannel'> {
  return via === 'telegram' || via === 'whatsapp'
    ? { savedVia: 'agent', agentChannel: via }
    : { savedVia: via };
}

/** Saves the samples through the real save path. Their pages come from `serveSampleLinks`. */
export async function loadSampleItems(
  { database, fileStore, clock }: Services,
  userId: string,
): Promise<void> {
  const now = clock.getCurrentTime();

  function saveSample(sample: Sample, content: SampleContent): Promise<void> {
    const savedAt = addDuration(now, { days: -sample.ageInDays }).toISOString();
    const newItem = {
      id: randomUUID(),
      savedAt,
      ...getOrigin(sample),
      ...content,
    };
    return database.runTransaction(async transaction => {
      const { item } = await createItem(transaction, { userId, newItem, now });
      if (sample.isLiked)
        await setItemLike(transaction, {
          userId,
          itemId: item.id,
          liked: true,
        });
    });
  }

  for (const sample of SAMPLE_LINKS) {
    await saveSample(sample, { kind: 'link', url: sample.url });
  }
  for (const sample of SAMPLE_NOTES) {
    await saveSample(sample, {
      kind: 'note',
      title: sample.title,
      body: sample.body,
    });
  }
  for (const sample of SAMPLE_FILES) {
    const { name, mimeType, body } = sample;
    const storedFile = await fileStore.writeFile(await sample.drawContent());
    const kind = mimeType.startsWith('image/') ? 'image' : 'document';
    await saveSample(sample, {
      kind,
      body,
      file: { ...storedFile, name, mimeType },
    });
  }
}
