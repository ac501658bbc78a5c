import {
  PAIRING_CODE_LIFETIME_MINUTES,
  type BrowserSession,
  type PairBrowserRequest,
  type PairingCodeResponse,
} from '@tuckaway/contract';
import { issueSessionToken } from '../auth/sessions';
import { generateOneTimeCode, hashOneTimeCode } from '../crypto/oneTimeCode';
import type { Database } from '../db/database';
import { ApiError } from '../http/ApiError';
import { enforceRateLimit, type RateLimit } from '../http/rateLimit';
import { addDuration } from '../time/addDuration';
import type { Clock } from '../time/clock';
import {
  consumePairingCode,
  insertPairedBrowser,
  replacePairingCode,
} from './queries';

const CODE_CREATION_LIMIT: RateLimit = {
  name: 'pairing_code_creation',
  maxCount: 30,
  windowMinutes: 10,
};

// A wrong code names no account, so attempts are counted by IP address.
const ATTEMPT_LIMIT: RateLimit = {
  name: 'pairing_attempts',
  maxCount: 10,
  windowMinutes: 10,
};

export interface PairingDependencies {
  config: { encryptionKey: Buffer };
  database: Database;
  clock: Clock;
}

export async function createPairingCode(
  dependencies: PairingDependencies,
  userId: string,
): Promise<PairingCodeResponse> {
  const { config, database, clock } = dependencies;
  await enforceRateLimit(dependencies, CODE_CREATION_LIMIT, userId);

  const code = generateOneTimeCode();
  const codeHash = hashOneTimeCode(config.encryptionKey, code);
  const expiresAt = addDuration(clock.getCurrentTime(), {
    minutes: PAIRING_CODE_LIFETIME_MINUTES,
  }).toISOString();
  await replacePairingCode(database, { userId, codeHash, expiresAt });
  return { code, expiresAt };
}

export async function pairBrowser(
  dependencies: PairingDependencies,
  { code, browserName, ipAddress }: PairBrowserRequest & { ipAddress: string },
): Promise<BrowserSession> {
  const { config, database, clock } = dependencies;
  await enforceRateLimit(dependencies, ATTEMPT_LIMIT, ipAddress);

  const codeHash = hashOneTimeCode(config.encryptionKey, code);
  const now = clock.getCurrentTime();
  return database.runTransaction(async transaction => {
    const account = await consumePairingCode(transaction, codeHash, now);
    if (!account) {
      throw new ApiError(
        'invalid_request',
        'That code is wrong or has expired. Check it, or get a new one on your phone.',
      );
    }

    const { userId, email } = account;
    const { sessionId, token } = await issueSessionToken(
      transaction,
      userId,
      now,
    );
    await insertPairedBrowser(transaction, {
      sessionId,
      userId,
      name: browserName,
    });
    return { token, userId, email };
  });
}
