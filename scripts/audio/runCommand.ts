function formatError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}: ${formatError(error.cause)}` : error.message;
}

/** Runs a command's body, and reports a failure as its chain of causes with exit status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(formatError(error));
    process.exitCode = 1;
  });
}
