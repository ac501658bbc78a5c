import { defineJob } from '../jobs/job';

export const revokeAppleGrantJob = defineJob<{ encryptedGrant: string }>({
  name: 'revoke_apple_grant',
  pool: 'background',
  // The retries span about a day and a half.
  maxAttempts: 15,
});

export const deleteExpiredSignInsJob = defineJob({
  name: 'delete_expired_sign_ins',
  pool: 'background',
  maxAttempts: 3,
  schedule: '10 * * * *',
});
