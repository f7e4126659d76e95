// Writes a Brotli and a gzip copy of each large file of the web build, for the server to send as is.
const fs = require('node:fs');
const path = require('node:path');
const zlib = require('node:zlib');

const BUILD_DIRECTORY = path.join(__dirname, '../dist');
const COMPRESSIBLE_EXTENSIONS = ['.js', '.ttf', '.wasm'];
// Qualities 10 and 11 take many times as long, for files that are only slightly smaller.
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

function writeCompressedCopies(filePath) {
  const content = fs.readFileSync(filePath);
  fs.writeFileSync(`${filePath}.br`, zlib.brotliCompressSync(content, BROTLI_OPTIONS));
  fs.writeFileSync(`${filePath}.gz`, zlib.gzipSync(content));
}

for (const relativePath of fs.readdirSync(BUILD_DIRECTORY, { recursive: true })) {
  if (COMPRESSIBLE_EXTENSIONS.includes(path.extname(relativePath))) {
    writeCompressedCopies(path.join(BUILD_DIRECTORY, relativePath));
  }
}
