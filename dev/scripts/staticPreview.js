const {once} = require('node:events');
const fs = require('node:fs/promises');
const http = require('node:http');
const path = require('node:path');
const serveStatic = require('serve-static');
const {ROOT_DIRECTORY, runCommand} = require('./runCommand');

const PUBLIC_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/public');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/preview');

// Metro injects the stylesheet only while it serves the bundle.
const writePhonePage = async () => {
  const html = await fs.readFile(
    path.join(PUBLIC_DIRECTORY, 'phone.html'),
    'utf8',
  );
  const staticHtml = html
    .replace('</head>', '<link rel="stylesheet" href="/preview.css" /></head>')
    .replace(/src="[^"]+preview\.bundle[^"]+"/, 'src="/preview.js"');
  await fs.writeFile(path.join(OUTPUT_DIRECTORY, 'phone.html'), staticHtml);
};

/** Builds a production bundle of the preview into build/preview. */
const buildStaticPreview = async () => {
  await fs.cp(PUBLIC_DIRECTORY, OUTPUT_DIRECTORY, {recursive: true});
  await runCommand(
    'expo',
    [
      'export:embed',
      '--platform=web',
      '--dev=false',
      '--minify=false',
      '--entry-file=dev/preview.js',
      `--bundle-output=${OUTPUT_DIRECTORY}/preview.js`,
      `--assets-dest=${OUTPUT_DIRECTORY}`,
    ],
    {env: {CI: 'false'}},
  );
  await runCommand('tailwindcss', [
    '--input',
    'src/theme/global.css',
    '--output',
    `${OUTPUT_DIRECTORY}/preview.css`,
  ]);
  await writePhonePage();
};

/** Serves build/preview on a free loopback port. Resolves to {server, previewUrl}. */
const serveStaticPreview = async () => {
  const serveFile = serveStatic(OUTPUT_DIRECTORY, {maxAge: '1h'});
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {server, previewUrl: `http://127.0.0.1:${server.address().port}`};
};

module.exports = {buildStaticPreview, serveStaticPreview};
