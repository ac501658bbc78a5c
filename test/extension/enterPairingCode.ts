import type { PairingCodeResponse } from '@tuckaway/contract';
import type { Page } from 'playwright-core';
import type { TestUser } from '../support/createTestUser';

/** Types a new pairing code of `user` into the popup, whose code field has the focus. */
export async function enterPairingCode(
  popup: Page,
  user: TestUser,
): Promise<void> {
  const { data } =
    await user.api.post<PairingCodeResponse>('/v1/pairing-codes');
  await popup.getByLabel('Pairing code').waitFor();
  await popup.keyboard.insertText(data.code);
  await popup.keyboard.press('Enter');
  await popup.getByRole('searchbox').waitFor();
}
