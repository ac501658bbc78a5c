const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');

/** Starts the one server, on a temporary database, that every test file uses. */
module.exports = async function startServer() {
  const serverProcess = fork('test/support/testServerMain.ts', {
    cwd: path.resolve(__dirname, '../../../..'),
    execArgv: ['--import', './dev/registerTypeScript.js'],
  });
  const exit = once(serverProcess, 'exit');
  const [message] = await Promise.race([once(serverProcess, 'message'), exit]);
  if (!message?.url) {
    throw new Error(
      `The test server exited with code ${serverProcess.exitCode}.`,
    );
  }

  process.env.TEST_SERVER_URL = message.url;
  globalThis.stopTestServer = async () => {
    serverProcess.disconnect();
    await exit;
  };
};
