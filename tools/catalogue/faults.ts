/** A mistake in the content. Its message is all that the writer needs, so no stack is shown. */
export class Fault extends Error {}

/** Notes a mistake and lets the reading go on, so that one run names them all. */
export type Report = (cause: string) => void;

/** The result of `read`, or null once its fault has been reported. */
export function attempt<T>(report: Report, read: () => T): T | null {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof Fault)) throw error;
    report(error.message);
    return null;
  }
}

export function within(place: string, report: Report): Report {
  return (cause) => report(`${place}: ${cause}`);
}

/** Runs `read` to its end, then throws everything that it reported as one fault. */
export function collectFaults<T>(read: (report: Report) => T): T {
  const causes = new Set<string>();
  const result = read((cause) => causes.add(cause));
  if (causes.size > 0) throw new Fault([...causes].join("\n"));
  return result;
}

export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Fault ? error.message : error);
    process.exitCode = 1;
  }
}
