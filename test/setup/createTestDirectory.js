const { mkdtempSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** Creates the parent directory of every SQLite file of this test run. */
module.exports = () => {
  process.env.RIMWISE_TEST_DIRECTORY = mkdtempSync(
    path.join(tmpdir(), 'rimwise-test-'),
  );
};
