import { isRefusal } from '@sitecairn/api-client';
import { problemOf } from '../problems';
import { signInEnded } from './session';
import { readSettings } from './settings';

/** The one line that a failed command ends with. */
export async function explain(error: unknown): Promise<string> {
  if (isRefusal(error, 'unauthorized')) return signInEnded((await readSettings()).session);
  return problemOf(error).message;
}
