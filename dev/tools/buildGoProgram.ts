import path from 'node:path';

import { repositoryDirectory, serverDirectory } from './paths';
import { runCommand } from './processes';

/**
 * Builds a package of the server module and returns the executable's path.
 * `go run` would not pass a stop signal on to the program.
 */
export async function buildGoProgram(packagePath: string): Promise<string> {
  const executablePath = path.join(
    repositoryDirectory,
    'dist/bin',
    path.basename(packagePath) + (process.platform === 'win32' ? '.exe' : ''),
  );
  await runCommand('go', ['build', '-o', executablePath, packagePath], {
    cwd: serverDirectory,
  });
  return executablePath;
}
