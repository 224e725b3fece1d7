import { isDatabaseOutage } from './db/database';
import { rootCause } from './logging';
import { Refusal } from './refusal';

function explain(error: unknown): string {
  const { message, syscall } = rootCause(error);
  if (isDatabaseOutage(error)) return `Cannot use PostgreSQL (${message}). Check DATABASE_URL.`;
  if (error instanceof Refusal)
    return `Cannot use the file store (${message}). Check STORAGE_DIR or S3_URL.`;
  if (syscall === 'listen' || syscall === 'getaddrinfo')
    return `Cannot listen (${message}). Check HOST and PORT.`;
  return message;
}

/** Runs an entry point. A failure ends it with one line for the operator. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(explain(error));
    process.exitCode = 1;
  }
}
