import * as z from 'zod';
import { idSchema, instantSchema, textSchema } from './fields';
import { MAX_PROJECT_NAME_LENGTH } from './limits';

export const projectNameSchema = textSchema(MAX_PROJECT_NAME_LENGTH);

export const projectSchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    name: z.string(),
    isTemporary: z.boolean(),
    desktopOnlineAt: instantSchema.nullable(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Project' });
export type Project = z.infer<typeof projectSchema>;

export const projectListSchema = z.object({ projects: z.array(projectSchema) });
export const projectChangeSchema = z.object({ name: projectNameSchema });

/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** A name or a search as people type it: any case, with or without accents, loosely spaced. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]|[\u064B-\u065F]/g, '')
    .replace(/[ßæœøđłıς’]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
