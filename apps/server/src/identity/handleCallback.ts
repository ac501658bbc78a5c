import type { IdentityProvider, SignInRedirect } from '@tuckaway/contract';
import { z } from 'zod';
import { ApiError } from '../http/ApiError';
import type { IdentityDependencies } from './dependencies';
import { issueSignInCode } from './issueSignInCode';
import { requireClient } from './providers/identityClients';

const approvalSchema = z.object({ state: z.string(), code: z.string() });

const cancellationSchema = z.object({
  error: z.enum(['user_cancelled_authorize', 'access_denied']),
});

/** Never rejects: the browser must return to the app, which shows any failure. */
export async function handleCallback(
  dependencies: IdentityDependencies,
  provider: IdentityProvider,
  parameters: unknown,
): Promise<SignInRedirect> {
  const { identityClients, logger } = dependencies;
  if (cancellationSchema.safeParse(parameters).success) {
    return { error: 'cancelled' };
  }

  try {
    const client = requireClient(identityClients, provider);
    const approval = approvalSchema.parse(parameters);
    const code = await issueSignInCode(dependencies, {
      provider,
      state: approval.state,
      fetchAuthorization: () => client.exchangeCode(approval.code),
    });
    return { code };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      logger.warn({ err: error, provider }, 'A sign-in callback failed');
    }
    return { error: 'failed' };
  }
}
