import * as z from 'zod';
import { userSchema } from './accounts';
import { countSchema, idSchema, textSchema } from './fields';
import { MAX_QUESTION_LENGTH } from './limits';

export const assistantRequestSchema = z.object({
  requestId: idSchema,
  text: textSchema(MAX_QUESTION_LENGTH),
  utcOffsetMinutes: z.int().min(-720).max(840).meta({ description: 'Minutes ahead of UTC.' }),
  onPhone: z
    .object({ held: countSchema, queued: countSchema })
    .optional()
    .meta({ description: 'Captures that the server has never seen.' }),
});
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;

export const assistantReplySchema = z.object({ answer: z.string(), user: userSchema });
export type AssistantReply = z.infer<typeof assistantReplySchema>;
