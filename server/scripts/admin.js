// The operator's commands. Each file in commands/ exports `(program, withDependencies) => void`.
const path = require('node:path');
const { program } = require('commander');
const { openDatabase } = require('../config/database');
const { readCommandSettings } = require('../config/settings');
const { exitWithError } = require('../utils/exit');
const { loadModules } = require('../utils/load-modules');

/** Wraps a command's action, handing it `{ settings, db, log }` ahead of commander's arguments. */
const withDependencies =
  (action) =>
  async (...args) => {
    const settings = { ...readCommandSettings(), statementTimeoutMs: 0 };
    const db = openDatabase(settings);
    try {
      await action({ settings, db, log: console }, ...args);
    } finally {
      await db.close();
    }
  };

// npm runs scripts in the project root. File arguments are relative to the operator's directory.
if (process.env.npm_lifecycle_event === 'admin') process.chdir(process.env.INIT_CWD);

program.name('npm run admin --').description("Keyway's operator commands");
for (const [, register] of loadModules(path.join(__dirname, 'commands')))
  register(program, withDependencies);
program.parseAsync().catch(exitWithError);
