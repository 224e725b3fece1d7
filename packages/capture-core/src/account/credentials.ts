import { signInReplySchema } from '@sitecairn/contracts';
import * as z from 'zod';
import type { SecureStore } from '../ports';
import { openStoredValue, type StoredValue } from '../support/stored-value';

const credentialsSchema = z.object({
  /** The user is kept here too, so a wiped index still opens the right library offline. */
  signIn: signInReplySchema.nullable(),
  /** Tokens of sign-outs that the server has not heard of yet. */
  tokensToRevoke: z.array(z.string()),
  /** An account that is gone from the server, and whose files are still to be erased here. */
  userIdToErase: z.string().nullable(),
});
type Credentials = z.infer<typeof credentialsSchema>;

export type CredentialStore = StoredValue<Credentials>;

export function openCredentials(secrets: SecureStore): Promise<CredentialStore> {
  return openStoredValue(secrets, credentialsSchema, {
    signIn: null,
    tokensToRevoke: [],
    userIdToErase: null,
  });
}
