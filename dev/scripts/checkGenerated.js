// Fails when `npm run generate` changes a generated file.
const fs = require('node:fs/promises');
const {runCommand, runScript} = require('./runCommand');

const listGeneratedFiles = async () => [
  'server/openapi.yaml',
  'src/api/schema.d.ts',
  ...(await fs.readdir('server/internal', {recursive: true}))
    .filter(name => name.endsWith('.gen.go'))
    .map(name => `server/internal/${name}`),
];

const readFiles = paths =>
  Promise.all(paths.map(path => fs.readFile(path, 'utf8')));

runScript(async () => {
  const paths = await listGeneratedFiles();
  const contentsBefore = await readFiles(paths);
  await runCommand('npm', ['run', '--silent', 'generate']);
  const contentsAfter = await readFiles(paths);
  const stalePaths = paths.filter(
    (_, index) => contentsBefore[index] !== contentsAfter[index],
  );
  if (stalePaths.length > 0) {
    throw new Error(
      `generated files were out of date and have been rewritten: ${stalePaths.join(', ')}`,
    );
  }
});
