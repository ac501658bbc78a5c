import { randomUUID } from 'node:crypto';
import express, { Router, type RequestHandler } from 'express';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';

const KEY_HEADER = { alg: 'RS256', kid: 'fake-key' };
const TOKEN_LIFETIME_SECONDS = 600;

const formSchema = z.record(z.string(), z.string());
export type Form = z.infer<typeof formSchema>;

interface IssuerOptions {
  issuer: string;
  /** Checks `client_id` and `client_secret`. */
  isKnownClient: (form: Form) => boolean | Promise<boolean>;
}

interface CodeGrant {
  clientId: string;
  redirectUri?: string;
  idToken: string;
}

/** The keys, token and revocation endpoints of an OpenID Connect provider. */
export async function createFakeIssuer({
  issuer,
  isKnownClient,
}: IssuerOptions) {
  const { publicKey, privateKey } = await generateKeyPair(KEY_HEADER.alg);
  const keys = [{ ...(await exportJWK(publicKey)), ...KEY_HEADER }];
  const grantsByCode = new Map<string, CodeGrant>();
  /** The client id of each refresh token that is not revoked. */
  const refreshTokens = new Map<string, string>();
  let isAvailable = true;

  const authenticateClient: RequestHandler = async (
    request,
    response,
    next,
  ) => {
    if (!isAvailable) response.sendStatus(503);
    else if (await isKnownClient(formSchema.parse(request.body))) next();
    else response.status(400).json({ error: 'invalid_client' });
  };

  const router = Router().use(express.urlencoded());

  router.get('/keys', (_request, response) => {
    response.json({ keys });
  });

  router.post('/token', authenticateClient, (request, response) => {
    const { code = '', ...form } = formSchema.parse(request.body);
    const grant = grantsByCode.get(code);
    grantsByCode.delete(code);
    if (
      !grant ||
      form.grant_type !== 'authorization_code' ||
      form.client_id !== grant.clientId ||
      form.redirect_uri !== grant.redirectUri
    ) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    const refreshToken = randomUUID();
    refreshTokens.set(refreshToken, grant.clientId);
    response.json({ id_token: grant.idToken, refresh_token: refreshToken });
  });

  // Like Apple's, it responds with 200 even when it revokes nothing.
  router.post('/revoke', authenticateClient, (request, response) => {
    const { token = '', client_id } = formSchema.parse(request.body);
    if (refreshTokens.get(token) === client_id) refreshTokens.delete(token);
    response.end();
  });

  return {
    router,
    refreshTokens,
    setAvailable(value: boolean) {
      isAvailable = value;
    },
    signIdToken(claims: JWTPayload, signingKey = privateKey) {
      const exp = Math.floor(Date.now() / 1000) + TOKEN_LIFETIME_SECONDS;
      return new SignJWT({ iss: issuer, exp, ...claims })
        .setProtectedHeader(KEY_HEADER)
        .setIssuedAt()
        .sign(signingKey);
    },
    issueCode(grant: CodeGrant): string {
      const code = randomUUID();
      grantsByCode.set(code, grant);
      return code;
    },
  };
}

export type FakeIssuer = Awaited<ReturnType<typeof createFakeIssuer>>;
