const path = require('node:path');
const readline = require('node:readline');
const {ROOT_DIRECTORY, runCommand, spawnCommand} = require('./runCommand');

const BINARY_PATH = path.join(ROOT_DIRECTORY, 'build/ringwell-dev');
const READY_LINE = /^Ringwell server listening on (\S+)/;

// GOFLAGS may hold -race for the Go tests; the race detector is too slow for live audio.
const buildDevServer = () =>
  runCommand('go', [
    '-C',
    'server',
    'build',
    '-race=false',
    '-o',
    BINARY_PATH,
    './dev',
  ]);

/** Starts the built server/dev binary and resolves to {child, serverUrl} once it listens. */
const startDevServer = (args, {stderr = 'inherit', env} = {}) =>
  new Promise((resolve, reject) => {
    const child = spawnCommand(BINARY_PATH, args, {
      stdio: ['ignore', 'pipe', stderr],
      env,
    });
    child.on('error', reject);
    child.on('exit', exitCode =>
      reject(
        new Error(`the server exited with code ${exitCode} before listening`),
      ),
    );
    readline.createInterface({input: child.stdout}).on('line', line => {
      const [, serverUrl] = line.match(READY_LINE) ?? [];
      if (serverUrl) {
        resolve({child, serverUrl});
      }
    });
  });

module.exports = {buildDevServer, startDevServer};
