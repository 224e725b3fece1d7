import * as z from 'zod';
import { appStoreSchema } from './enums';
import { countSchema, idSchema, instantSchema, textSchema } from './fields';
import { CREDITS_PER_MONTH, CREDITS_PER_WEEK, SIGN_IN_CODE_LENGTH } from './limits';

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, 'must be an e-mail address');

/** Drops what a copied or hand-typed code picks up: spaces, dashes, full-width digits. */
export function tidySignInCode(typed: string): string {
  return typed.normalize('NFKC').replace(/[\s\u200B-\u200F-]/g, '');
}

export const signInCodeSchema = z
  .string()
  .overwrite(tidySignInCode)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), `must be ${SIGN_IN_CODE_LENGTH} digits`);

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string().nullable(),
    subscriptionActive: z.boolean(),
    subscriptionExpiresAt: instantSchema.nullable(),
    creditsMonth: countSchema.meta({ description: 'Credits used in this subscription period.' }),
    creditsWeekUsed: countSchema.meta({ description: 'Credits used since Monday 00:00 UTC.' }),
    storageUsedBytes: countSchema,
    storageQuotaBytes: countSchema,
    assistantConsent: z.boolean(),
    calendarConsent: z.boolean(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

/** The week never has more than the month has left. */
export function creditsLeft(
  user: Pick<User, 'subscriptionActive' | 'creditsMonth' | 'creditsWeekUsed'>,
): { month: number; week: number } {
  const month = user.subscriptionActive ? CREDITS_PER_MONTH - user.creditsMonth : 0;
  return { month, week: Math.min(month, CREDITS_PER_WEEK - user.creditsWeekUsed) };
}

export const codeRequestSchema = z.object({ email: emailSchema });
export const signInRequestSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const signInReplySchema = z.object({ token: z.string().min(1), user: userSchema });
export type SignInReply = z.infer<typeof signInReplySchema>;

export const consentChangeSchema = userSchema
  .pick({ assistantConsent: true, calendarConsent: true })
  .partial()
  .refine((change) => Object.keys(change).length > 0, 'needs assistantConsent or calendarConsent');
export type ConsentChange = z.infer<typeof consentChangeSchema>;

export const storeReceiptSchema = z.object({ store: appStoreSchema, receipt: textSchema(32_768) });
export type StoreReceipt = z.infer<typeof storeReceiptSchema>;
