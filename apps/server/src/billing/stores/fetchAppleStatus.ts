import { Environment, Status } from '@apple/app-store-server-library';
import { APPLICATION_ID } from '@tuckaway/contract';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { AppStoreConfig } from '../config';
import { requestStoreApi } from './requestStoreApi';

const statusSchema = z.object({
  originalTransactionId: z.string(),
  status: z.enum(Status),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});

const responseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(statusSchema) })),
});

const externalIdPartsSchema = z.tuple([z.enum(Environment), z.string()]);

function createBearerToken({ keyId, issuerId, privateKey }: AppStoreConfig) {
  return new SignJWT({ bid: APPLICATION_ID })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(privateKey);
}

/**
 * Calls the App Store Server API's Get All Subscription Statuses. The client in
 * Apple's library is not used because it has fixed hosts and no timeout.
 */
export async function fetchAppleStatus(
  config: AppStoreConfig,
  externalId: string,
) {
  const [environment, transactionId] = externalIdPartsSchema.parse(
    externalId.split(':'),
  );
  const baseUrl =
    environment === Environment.SANDBOX ? config.sandboxApiUrl : config.apiUrl;
  const response = await requestStoreApi(
    `${baseUrl}/inApps/v1/subscriptions/${transactionId}`,
    {
      headers: { Authorization: `Bearer ${await createBearerToken(config)}` },
      notFoundStatuses: [404],
    },
  );
  if (!response.ok) return undefined;

  return responseSchema
    .parse(await response.json())
    .data.flatMap(group => group.lastTransactions)
    .find(status => status.originalTransactionId === transactionId);
}
