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

/**
 * Without "--", npm consumes the options and only exports them as npm_config_* variables. The command
 * would then run without them, so `--dry-run` would perform a real import.
 */
function rejectOptionsConsumedByNpm(rootCommand, command) {
  for (const option of command.options) {
    const variableName = `npm_config_${option.name().replaceAll('-', '_')}`;
    const isInArguments = process.argv.some((argument) => argument.startsWith(option.long));
    if (process.env[variableName] && !isInArguments) {
      command.error(`npm consumed ${option.long}. Use: npm run admin -- ${command.name()} ...`);
    }
  }
}

if (process.env.npm_lifecycle_event === 'admin') {
  // npm runs scripts in the project root. File arguments are relative to the operator's directory.
  process.chdir(process.env.INIT_CWD);
  program.hook('preSubcommand', rejectOptionsConsumedByNpm);
}

program
  .name('npm run admin --')
  .description("Keyway's operator commands")
  .helpCommand(false)
  .showHelpAfterError();
for (const [, registerCommands] of loadModules(path.join(__dirname, 'commands'))) {
  registerCommands(program, withDependencies);
}
program.parseAsync().catch(exitWithError);
