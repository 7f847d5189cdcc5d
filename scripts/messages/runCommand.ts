import path from 'node:path';
import { parseArgs } from 'node:util';

/** Runs a command of the form `FILE [--flagName]`, and prints its output or its error. */
export function runCommand(flagName: string, run: (filePath: string, hasFlag: boolean) => string) {
  try {
    const { values, positionals } = parseArgs({
      options: { [flagName]: { type: 'boolean' } },
      allowPositionals: true,
    });
    const [filePath] = positionals;
    if (filePath === undefined || positionals.length > 1) {
      throw new Error(`expected arguments: FILE [--${flagName}], where FILE is JSON Lines`);
    }
    // npm runs scripts in the project root and keeps the caller's directory in INIT_CWD.
    const resolvedPath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
    console.log(run(resolvedPath, values[flagName] === true));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
