import { generateKeyPairSync, randomInt, X509Certificate } from 'node:crypto';
import { Router } from 'express';
import { CompactSign } from 'jose';
import jsrsasign from 'jsrsasign';

const { x509, ocsp } = jsrsasign.KJUR.asn1;

const SIGNATURE_ALGORITHM = 'SHA256withECDSA';
const VALID_FROM = '20200101000000Z';
const VALID_UNTIL = '20990101000000Z';
const ASN1_NULL = '0500';

// Apple marks the certificates of its signing chain with these extensions.
const APPLE_INTERMEDIATE_EXTENSION = {
  extname: '1.2.840.113635.100.6.2.1',
  extn: ASN1_NULL,
};
const APPLE_LEAF_EXTENSION = {
  extname: '1.2.840.113635.100.6.11.1',
  extn: ASN1_NULL,
};
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };
const OCSP_SIGNER_EXTENSION = {
  extname: 'extKeyUsage',
  array: ['ocspSigning'],
};

interface Issuer {
  subject: { str: string };
  privateKeyPem: string;
}

/** Without `issuer`, the certificate is self-signed. */
function issueCertificate(
  commonName: string,
  extensions: { extname: string }[],
  issuer?: Issuer,
) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const subject = { str: `/CN=${commonName}` };
  const privateKeyPem = privateKey
    .export({ type: 'pkcs8', format: 'pem' })
    .toString();
  const pem = new x509.Certificate({
    serial: { int: randomInt(1, 2 ** 31) },
    subject,
    issuer: issuer?.subject ?? subject,
    notbefore: VALID_FROM,
    notafter: VALID_UNTIL,
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    ext: extensions,
    sigalg: SIGNATURE_ALGORITHM,
    cakey: issuer?.privateKeyPem ?? privateKeyPem,
  }).getPEM();
  const base64 = new X509Certificate(pem).raw.toString('base64');
  return { subject, privateKey, privateKeyPem, pem, base64 };
}
type Certificate = ReturnType<typeof issueCertificate>;

function buildOcspResponse(
  certificate: Certificate,
  issuer: Certificate,
): Buffer {
  const responder = issueCertificate(
    'Test OCSP Responder',
    [OCSP_SIGNER_EXTENSION],
    issuer,
  );
  const response = new ocsp.OCSPResponse({
    resstatus: 0,
    restype: 'ocspBasic',
    respid: { name: responder.subject },
    prodat: VALID_FROM,
    array: [
      {
        certid: {
          issuerCert: issuer.pem,
          subjectCert: certificate.pem,
          alg: 'sha256',
        },
        status: { status: 'good' },
        thisupdate: VALID_FROM,
        nextupdate: VALID_UNTIL,
      },
    ],
    sigalg: SIGNATURE_ALGORITHM,
    reskey: responder.privateKeyPem,
    certs: [responder.pem],
  });
  return Buffer.from(response.getEncodedHex(), 'hex');
}

function issueSigningChain(root: Certificate, baseUrl: string) {
  const buildOcspExtension = (name: string) => ({
    extname: 'authorityInfoAccess',
    array: [{ ocsp: `${baseUrl}/ocsp/${name}` }],
  });
  const intermediate = issueCertificate(
    'Test Intermediate CA',
    [
      CA_EXTENSION,
      APPLE_INTERMEDIATE_EXTENSION,
      buildOcspExtension('intermediate'),
    ],
    root,
  );
  const leaf = issueCertificate(
    'Test Receipt Signing',
    [APPLE_LEAF_EXTENSION, buildOcspExtension('leaf')],
    intermediate,
  );
  return { intermediate, leaf };
}

/** A new certificate chain shaped like Apple's. `router`, served at `baseUrl`, is its OCSP responder. */
export function createFakeCertificateAuthority(baseUrl: string) {
  const root = issueCertificate('Test Root CA', [CA_EXTENSION]);
  // Issuing is slow, and most test servers sign nothing.
  let chain: ReturnType<typeof issueSigningChain> | undefined;
  const getChain = () => (chain ??= issueSigningChain(root, baseUrl));

  const router = Router();
  router.post('/ocsp/intermediate', (_request, response) => {
    response.send(buildOcspResponse(getChain().intermediate, root));
  });
  router.post('/ocsp/leaf', (_request, response) => {
    const { leaf, intermediate } = getChain();
    response.send(buildOcspResponse(leaf, intermediate));
  });

  return {
    router,
    rootCertificate: root.base64,
    signPayload(payload: object): Promise<string> {
      const { leaf, intermediate } = getChain();
      return new CompactSign(
        Buffer.from(JSON.stringify({ signedDate: Date.now(), ...payload })),
      )
        .setProtectedHeader({
          alg: 'ES256',
          x5c: [leaf.base64, intermediate.base64, root.base64],
        })
        .sign(leaf.privateKey);
    },
  };
}
