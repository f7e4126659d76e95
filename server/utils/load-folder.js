const fs = require('node:fs');
const path = require('node:path');

/** Every module in a folder, as `[file name without .js, exports]`. */
const loadFolder = (folder) =>
  fs
    .readdirSync(folder)
    .filter((file) => file.endsWith('.js'))
    .map((file) => [path.basename(file, '.js'), require(path.join(folder, file))]);

module.exports = { loadFolder };
