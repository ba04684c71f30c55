// Fails when a production bundle contains dev tooling or exceeds its size budget.
import assert from 'node:assert/strict';

import { exportBundles, MAX_BUNDLE_MEGABYTES } from './exportBundles';

async function main() {
  for (const { platform, megabytes, sources } of await exportBundles()) {
    // Proves that the paths have the form that the next check relies on.
    assert.ok(
      sources.includes('/src/App.tsx'),
      `The ${platform} source map does not list /src/App.tsx`,
    );
    const devSources = sources.filter(source =>
      /^\/(dev|test|bench|scripts)\//.test(source),
    );
    assert.deepEqual(
      devSources,
      [],
      `The ${platform} bundle contains ${devSources}`,
    );
    assert.ok(
      megabytes <= MAX_BUNDLE_MEGABYTES,
      `The ${platform} bundle is ${megabytes} MB; the limit is ${MAX_BUNDLE_MEGABYTES} MB`,
    );
    console.log(`${platform}: ${megabytes.toFixed(2)} MB, no dev tooling`);
  }
}

void main();
