const { rmSync } = require('node:fs');

module.exports = () => {
  rmSync(process.env.RIMWISE_TEST_DIRECTORY, { recursive: true, force: true });
};
