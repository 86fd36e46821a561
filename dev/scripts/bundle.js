// Compiles the iOS and Android release bundles with Hermes, and checks what went into them.
const fs = require('node:fs/promises');
const path = require('node:path');
const {ROOT_DIRECTORY, runCommand, runScript} = require('./runCommand');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const HERMES_MAGIC = Buffer.from('c61fbc03c103191f', 'hex');
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|test|src\/testing|src\/.+\/testing)\//;

const checkBundle = async platform => {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = (await fs.readdir(directory)).find(name =>
    name.endsWith('.hbc'),
  );
  const bytecode = await fs.readFile(path.join(directory, bundleName));
  if (!bytecode.subarray(0, HERMES_MAGIC.length).equals(HERMES_MAGIC)) {
    throw new Error(`${platform} bundle ${bundleName} is not Hermes bytecode`);
  }

  const {sources} = JSON.parse(
    await fs.readFile(path.join(directory, `${bundleName}.map`), 'utf8'),
  );
  if (!sources.includes('/src/App.js')) {
    throw new Error(`${platform} source map does not list /src/App.js`);
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_SOURCE.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `${platform} bundle contains development files: ${developmentSources.join(', ')}`,
    );
  }
  console.log(
    `${platform}: ${(bytecode.length / 1e6).toFixed(1)} MB of Hermes bytecode, ${sources.length} modules, none from dev/`,
  );
};

runScript(async () => {
  await runCommand('expo', [
    'export',
    '--platform=ios',
    '--platform=android',
    '--source-maps',
    `--output-dir=${OUTPUT_DIRECTORY}`,
  ]);
  await checkBundle('ios');
  await checkBundle('android');
});
