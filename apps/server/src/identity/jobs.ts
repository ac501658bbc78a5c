import { defineJob } from '../jobs/job';

export const revokeAppleGrantJob = defineJob<{ encryptedGrant: string }>({
  name: 'revoke_apple_grant',
  pool: 'background',
  // The retries span about a day and a half.
  maxAttempts: 15,
});
