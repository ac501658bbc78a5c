import {
  APPLICATION_ID,
  type AppleCredentialRequest,
} from '@tuckaway/contract';
import { decodeJwt } from 'jose';
import type { Clock } from '../../time/clock';
import type { AppleSignInConfig } from '../config';
import { APPLE_ISSUER, createAppleTokenApi } from './createAppleTokenApi';
import {
  createIdTokenVerifier,
  type IdTokenClaims,
} from './createIdTokenVerifier';
import type {
  AppleGrant,
  Authorization,
  ProviderClient,
} from './providerClient';

export interface AppleClient extends ProviderClient {
  exchangeNativeCredential(
    credential: AppleCredentialRequest,
  ): Promise<Authorization>;
  revokeGrant(grant: AppleGrant): Promise<void>;
}

function buildAuthorization(
  claims: IdTokenClaims,
  grant: AppleGrant,
): Authorization {
  return {
    subject: claims.sub,
    nonce: claims.nonce,
    provenEmail: claims.email_verified ? claims.email : null,
    grant,
  };
}

/** The client id is the Services ID in the web flow, and the bundle id on iOS. */
export function createAppleClient(
  config: AppleSignInConfig,
  { redirectUri, clock }: { redirectUri: string; clock: Clock },
): AppleClient {
  const { baseUrl, servicesId } = config;
  const tokenApi = createAppleTokenApi(config);
  const verifyIdToken = createIdTokenVerifier({
    keysUrl: `${baseUrl}/keys`,
    issuers: [APPLE_ISSUER],
    clock,
  });

  return {
    buildAuthorizationUrl({ state, nonce }) {
      const query = new URLSearchParams({
        client_id: servicesId,
        redirect_uri: redirectUri,
        response_type: 'code',
        response_mode: 'form_post',
        scope: 'email',
        state,
        nonce,
      });
      return `${baseUrl}/authorize?${query.toString()}`;
    },

    async exchangeCode(code) {
      const { idToken, grant } = await tokenApi.requestTokens(servicesId, {
        code,
        redirect_uri: redirectUri,
      });
      return buildAuthorization(
        await verifyIdToken(idToken, servicesId),
        grant,
      );
    },

    async exchangeNativeCredential({ identityToken, authorizationCode }) {
      const claims = await verifyIdToken(identityToken, APPLICATION_ID);
      const { idToken, grant } = await tokenApi.requestTokens(APPLICATION_ID, {
        code: authorizationCode,
      });
      if (decodeJwt(idToken).sub !== claims.sub) {
        throw new Error(
          'authorizationCode and identityToken have different subjects',
        );
      }
      return buildAuthorization(claims, grant);
    },

    revokeGrant: grant => tokenApi.revokeGrant(grant),
  };
}
