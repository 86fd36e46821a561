const {spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

// Keeps the Expo CLI off the network and out of the project's files.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Starts command in the project root, with the project's npm binaries on PATH. */
const spawnCommand = (command, args, {env, ...options} = {}) =>
  spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      PATH: [
        path.join(ROOT_DIRECTORY, 'node_modules/.bin'),
        process.env.PATH,
      ].join(path.delimiter),
      ...env,
    },
    ...options,
  });

/** Runs command to completion, and rejects unless its exit code is 0. */
const runCommand = async (command, args, options) => {
  const [exitCode] = await once(spawnCommand(command, args, options), 'exit');
  if (exitCode !== 0) {
    throw new Error(
      `${command} ${args.join(' ')} exited with code ${exitCode}`,
    );
  }
};

/** Sends SIGTERM to child and waits for it to exit. */
const stopProcess = async child => {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill();
    await once(child, 'exit');
  }
};

/** Runs the main function of a script; a failure prints one line and sets the exit code. */
const runScript = main =>
  main().catch(error => {
    console.error(error.message);
    process.exitCode = 1;
  });

module.exports = {
  ROOT_DIRECTORY,
  runCommand,
  runScript,
  spawnCommand,
  stopProcess,
};
