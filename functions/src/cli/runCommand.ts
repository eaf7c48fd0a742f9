import type { Command } from 'commander';

/** Runs `program` on the process's arguments. A failure prints one line and sets exit code 1. */
export async function runCommand(program: Command): Promise<void> {
  // A reader such as `head` may close the pipe early, which is no failure of the command.
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'EPIPE') throw error;
  });
  try {
    await program.parseAsync();
  } catch (error) {
    console.error(`error: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
