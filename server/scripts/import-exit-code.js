/** 0: every row was imported. 2: some rows were rejected. 1: no row was imported. */
function getImportExitCode(importedCount, rejectedCount) {
  if (importedCount === 0) return 1;
  return rejectedCount > 0 ? 2 : 0;
}

module.exports = { getImportExitCode };
