import { createUser } from '../support';

export const TIKTOK_TITLE = 'Feta pasta';
export const INSTAGRAM_TITLE = 'Lemon pasta';
export const NOTE_TITLE = 'Pasta dough';

/** Creates a user with a liked TikTok and an Instagram reel from today, and a note from 10 March 2025. */
export async function createPastaLibrary() {
  const user = await createUser();
  const tiktok = await user.saveItem({
    title: TIKTOK_TITLE,
    url: 'https://www.tiktok.com/@cook/video/1',
  });
  await user.saveItem({
    title: INSTAGRAM_TITLE,
    url: 'https://www.instagram.com/reel/1',
  });
  const note = await user.createItem({
    title: NOTE_TITLE,
    savedAt: new Date(2025, 2, 10, 23, 30).toISOString(),
  });
  await user.api.patch(`/v1/items/${tiktok.id}`, { liked: true });
  return { user, note };
}
