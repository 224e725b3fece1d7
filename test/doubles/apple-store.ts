import 'reflect-metadata';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const YEAR_MS = 365 * 86_400_000;
const ASN1_NULL = new Uint8Array([5, 0]);

interface Terms {
  marker?: string;
  isAuthority?: boolean;
  notAfter?: Date;
}

async function issue(
  subject: string,
  terms: Terms,
  issuer?: { subject: string; keys: CryptoKeyPair },
) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date(Date.now() - YEAR_MS),
    notAfter: terms.notAfter ?? new Date(Date.now() + YEAR_MS),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new BasicConstraintsExtension(terms.isAuthority ?? true),
      ...(terms.marker ? [new Extension(terms.marker, false, ASN1_NULL)] : []),
    ],
  });
  return { subject, keys, certificate };
}

/** Signs transactions in the App Store's format, under a root made on the spot. */
export async function createAppleStoreDouble(flaws: { leaf?: Terms; intermediate?: Terms } = {}) {
  const root = await issue('CN=Test Root', {});
  const intermediate = await issue(
    'CN=Test Intermediate',
    { marker: '1.2.840.113635.100.6.2.1', ...flaws.intermediate },
    root,
  );
  const leaf = await issue(
    'CN=Test Signer',
    { marker: '1.2.840.113635.100.6.11.1', isAuthority: false, ...flaws.leaf },
    intermediate,
  );
  const chain = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    chain,
    rootDer: Buffer.from(root.certificate.rawData),
    rootPem: Buffer.from(root.certificate.toString('pem')),
    sign: (transaction: object, x5c = chain) =>
      new CompactSign(Buffer.from(JSON.stringify(transaction)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keys.privateKey),
  };
}
