const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

const readText = relativePath =>
  fs.readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');

const listDirectory = (relativePath, options) =>
  fs.readdirSync(path.join(ROOT_DIRECTORY, relativePath), options);

/** Returns the distinct first capture groups of the matches of pattern in text. */
const findCaptures = (text, pattern) => [
  ...new Set([...text.matchAll(pattern)].map(match => match[1])),
];

/** Returns the source of all native adapters as one string. */
const readAdapters = () =>
  listDirectory('src/services', {recursive: true})
    .filter(name => name.endsWith('.js') && !name.endsWith('.test.js'))
    .map(name => readText(`src/services/${name}`))
    .join('\n');

module.exports = {
  ROOT_DIRECTORY,
  findCaptures,
  listDirectory,
  readAdapters,
  readText,
};
