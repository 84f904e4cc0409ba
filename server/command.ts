export function messageOf(error: unknown): string {
  // A host with several addresses fails with one error for each, and no message of its own.
  const { message, errors = [] } = error as Partial<AggregateError>;
  return message || errors.map(messageOf).join('; ');
}

/** Runs a command. If it fails, the person at the terminal gets the message and no stack trace. */
export async function runCommand(command: () => void | Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(messageOf(error));
    process.exitCode = 1;
  }
}
