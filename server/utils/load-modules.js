const fs = require('node:fs');
const path = require('node:path');

/** Requires every .js file in `directory`. Returns `[base name, exports]` pairs. */
const loadModules = (directory) =>
  fs
    .readdirSync(directory)
    .filter((file) => file.endsWith('.js'))
    .map((file) => [path.basename(file, '.js'), require(path.join(directory, file))]);

module.exports = { loadModules };
