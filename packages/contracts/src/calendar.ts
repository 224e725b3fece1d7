import * as z from 'zod';
import { countSchema, daySchema, idSchema, localTimeSchema } from './fields';

const siteDaySchema = z
  .object({
    projectId: idSchema,
    projectName: z.string(),
    day: daySchema,
    firstCapturedAt: localTimeSchema,
    lastCapturedAt: localTimeSchema,
    captureCount: countSchema,
  })
  .meta({ id: 'SiteDay' });
export type SiteDay = z.infer<typeof siteDaySchema>;

export const calendarSchema = z.object({ events: z.array(siteDaySchema), feedUrl: z.string() });
export type Calendar = z.infer<typeof calendarSchema>;
