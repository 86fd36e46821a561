// Starts the dev server, Metro and the preview, and stops them together.
const {once} = require('node:events');
const fs = require('node:fs/promises');
const {buildDevServer, startDevServer} = require('./devServer');
const {runScript, spawnCommand, stopProcess} = require('./runCommand');

const SERVER_PORT = process.env.SERVER_PORT ?? 8080;
const METRO_PORT = process.env.METRO_PORT ?? 8081;

const startMetro = serverUrl =>
  spawnCommand('expo', ['start', '--localhost', `--port=${METRO_PORT}`], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {EXPO_PUBLIC_FOLDER: 'dev/public', EXPO_PUBLIC_SERVER_URL: serverUrl},
  });

const printSummary = async serverUrl => {
  const {users} = await (await fetch(`${serverUrl}/dev/logins`)).json();
  console.log(
    `\nPreview  http://localhost:${METRO_PORT}/preview.html?server=${serverUrl}`,
  );
  console.log(`Server   ${serverUrl}\n\nTest logins`);
  users.forEach(({email, password, extensions}) =>
    console.log(
      `  ${email.padEnd(30)}${password}   ext. ${extensions.join(', ')}`,
    ),
  );
  console.log('\nCtrl-C stops everything.\n');
};

runScript(async () => {
  console.log('Building the server…');
  await buildDevServer();
  await fs.mkdir('.dev-data', {recursive: true});
  const {child: server, serverUrl} = await startDevServer([
    `--listen=127.0.0.1:${SERVER_PORT}`,
    '--data-directory=.dev-data',
    '--logins=dev/logins.json',
  ]);
  const metro = startMetro(serverUrl);
  const exited = Promise.race(
    [server, metro].map(child => once(child, 'exit')),
  );
  const interrupted = Promise.race(
    ['SIGINT', 'SIGTERM'].map(signal => once(process, signal)),
  );
  try {
    await printSummary(serverUrl);
    const [exitCodeOrSignal] = await Promise.race([interrupted, exited]);
    process.exitCode = Number.isInteger(exitCodeOrSignal)
      ? exitCodeOrSignal
      : 0;
  } finally {
    await Promise.all([server, metro].map(stopProcess));
  }
});
