import 'reflect-metadata';
import { BasicConstraintsExtension, X509Certificate } from '@peculiar/x509';
import { compactVerify, importX509 } from 'jose';
import * as z from 'zod';
import { invalidReceipt, type ReceiptVerifier } from './receipts';

const RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

interface AppleOptions {
  /** Apple's root certificate, as DER or PEM. */
  rootCertificate: Buffer;
  bundleId: string;
  productId: string;
  environment: 'Production' | 'Sandbox';
}

const transactionSchema = z.object({
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().nullish(),
  appAccountToken: z.string().default(''),
});

async function isIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
  date: Date,
): Promise<boolean> {
  return (
    certificate.issuer === issuer.subject &&
    issuer.getExtension(BasicConstraintsExtension)?.ca === true &&
    certificate.verify({ publicKey: issuer, date })
  );
}

/** The third certificate is the receipt's own claim about its root, and is never looked at. */
async function trustedSigner(x5c: string[], root: X509Certificate, now: Date): Promise<string> {
  const [leaf, intermediate] = x5c.slice(0, 2).map((der) => new X509Certificate(der));
  const trusted =
    x5c.length === 3 &&
    leaf?.getExtension(RECEIPT_SIGNER_OID) &&
    intermediate?.getExtension(INTERMEDIATE_OID) &&
    (await isIssuedBy(intermediate, root, now)) &&
    (await isIssuedBy(leaf, intermediate, now));
  if (!leaf || !trusted) throw new Error('The certificate chain does not lead to the root.');
  return leaf.toString('pem');
}

/** Checks a StoreKit 2 signed transaction without calling Apple. */
export function createAppleVerifier(options: AppleOptions): ReceiptVerifier {
  const root = new X509Certificate(new Uint8Array(options.rootCertificate));

  async function signedPayload(receipt: string, now: Date): Promise<unknown> {
    try {
      const { payload } = await compactVerify(
        receipt,
        async ({ x5c = [] }) => importX509(await trustedSigner(x5c, root, now), 'ES256'),
        { algorithms: ['ES256'] },
      );
      return JSON.parse(new TextDecoder().decode(payload));
    } catch {
      throw invalidReceipt('the App Store did not sign it');
    }
  }

  return async (receipt, now) => {
    const { data: transaction } = transactionSchema.safeParse(await signedPayload(receipt, now));
    if (transaction?.bundleId !== options.bundleId || transaction.productId !== options.productId) {
      throw invalidReceipt('it is for another app or product');
    }
    if (transaction.environment !== options.environment) {
      throw invalidReceipt(`it is not from the ${options.environment} environment`);
    }
    if (transaction.revocationDate) throw invalidReceipt('the purchase was refunded');
    return {
      purchaseId: transaction.originalTransactionId,
      accountId: transaction.appAccountToken,
      expiresAt: new Date(transaction.expiresDate),
    };
  };
}
