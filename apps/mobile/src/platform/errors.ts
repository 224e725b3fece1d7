/** The code with which a native module rejected. */
export function codeOf(error: unknown): unknown {
  return (error as { code?: unknown } | null)?.code;
}

/** Goes to the system log. Nothing is sent off the phone. */
export function reportError(error: unknown): void {
  console.error(error);
}
