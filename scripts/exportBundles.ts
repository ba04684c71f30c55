import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { expoCliPath, repositoryDirectory } from '../dev/tools/paths';
import { runCommand } from '../dev/tools/processes';

export const MAX_BUNDLE_MEGABYTES = 5.5;

const platforms = ['ios', 'android'];
const outputDirectory = path.join(repositoryDirectory, 'dist/bundles');

/** Exports the production Hermes bundles and returns each one's size and source files. */
export async function exportBundles() {
  await runCommand(
    process.execPath,
    [
      expoCliPath,
      'export',
      ...platforms.flatMap(platform => ['--platform', platform]),
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: repositoryDirectory,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  return platforms.map(readBundle);
}

function readBundle(platform: string) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find(name => name.endsWith('.hbc'));
  if (!fileName) {
    throw new Error(`${directory} holds no .hbc file`);
  }
  const bundlePath = path.join(directory, fileName);
  const sourceMap = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return {
    platform,
    megabytes: statSync(bundlePath).size / 1e6,
    sources: sourceMap.sources as string[],
  };
}
