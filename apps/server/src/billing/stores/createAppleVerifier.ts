import {
  Environment,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { APPLICATION_ID } from '@tuckaway/contract';
import type { AppStoreConfig } from '../config';

// App Review and TestFlight buy in the sandbox. Never add XCODE or
// LOCAL_TESTING: the library does not check their signatures.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

// Asks Apple's OCSP responder whether a certificate was revoked.
const ENABLE_ONLINE_CHECKS = true;

function isInvalidDataError(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

/** Each method returns `undefined` unless Apple signed the data for this app. */
export function createAppleVerifier({
  rootCertificates,
  appId,
}: AppStoreConfig) {
  const verifiers = ENVIRONMENTS.map(
    environment =>
      new SignedDataVerifier(
        rootCertificates,
        ENABLE_ONLINE_CHECKS,
        environment,
        APPLICATION_ID,
        appId,
      ),
  );

  async function verifyInAnyEnvironment<Payload>(
    verifyData: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload | undefined> {
    for (const verifier of verifiers) {
      try {
        return await verifyData(verifier);
      } catch (error) {
        if (!isInvalidDataError(error)) throw error;
      }
    }
    return undefined;
  }

  return {
    verifyTransaction: (jws: string) =>
      verifyInAnyEnvironment(verifier =>
        verifier.verifyAndDecodeTransaction(jws),
      ),
    verifyRenewalInfo: (jws: string) =>
      verifyInAnyEnvironment(verifier =>
        verifier.verifyAndDecodeRenewalInfo(jws),
      ),
    verifyNotification: (jws: string) =>
      verifyInAnyEnvironment(verifier =>
        verifier.verifyAndDecodeNotification(jws),
      ),
  };
}
