/** Omits the error's message: a file error quotes the path, which holds a caller's name or number. */
export function logError(description: string, error: unknown): void {
  if (!(error instanceof Error)) return console.warn(description, { type: typeof error });
  console.warn(description, {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, ''),
  });
}

/** Runs a step whose failure must not stop its caller. The next background sync repeats it. */
export async function logFailure(stepName: string, step: () => Promise<unknown>): Promise<void> {
  try {
    await step();
  } catch (error) {
    logError(`Step "${stepName}" failed`, error);
  }
}
