const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const {buildDevServer, startDevServer} = require('../../dev/scripts/devServer');
const {ROOT_DIRECTORY, stopProcess} = require('../../dev/scripts/runCommand');
const {
  buildStaticPreview,
  serveStaticPreview,
} = require('../../dev/scripts/staticPreview');

const SERVER_LOG_PATH = path.join(ROOT_DIRECTORY, 'build/e2e-server.log');

const startServer = async dataDirectory => {
  const logFile = await fs.open(SERVER_LOG_PATH, 'w');
  try {
    return await startDevServer(
      [
        '--listen=127.0.0.1:0',
        '--temporary-database',
        `--data-directory=${dataDirectory}`,
      ],
      {stderr: logFile.fd},
    );
  } catch (error) {
    throw new Error(
      `${error.message}: ${await fs.readFile(SERVER_LOG_PATH, 'utf8')}`,
    );
  } finally {
    await logFile.close();
  }
};

/** Builds and starts the server and the preview. E2E_REUSE_PREVIEW=1 keeps the last preview build. */
module.exports = async () => {
  await Promise.all([
    buildDevServer(),
    process.env.E2E_REUSE_PREVIEW || buildStaticPreview(),
  ]);
  const dataDirectory = await fs.mkdtemp(
    path.join(os.tmpdir(), 'ringwell-e2e-'),
  );
  const {child, serverUrl} = await startServer(dataDirectory);
  const {server, previewUrl} = await serveStaticPreview();
  process.env.E2E_SERVER_URL = serverUrl;
  process.env.E2E_PREVIEW_URL = previewUrl;

  return async () => {
    server.close();
    await stopProcess(child);
    await fs.rm(dataDirectory, {recursive: true});
  };
};
