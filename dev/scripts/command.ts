/** Runs `main`. A failure prints its message without a stack trace and exits with status 1. */
export function runCommand(main: () => void) {
  try {
    main();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
