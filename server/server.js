const { createDependencies } = require('./config/dependencies');
const { readSettings } = require('./config/settings');
const { serve } = require('./serve');
const { exitWith } = require('./utils/exit');

async function main() {
  const settings = readSettings();
  const { port, stop } = await serve(await createDependencies(settings));
  console.info(`Keyway is listening on ${settings.host}:${port}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop().catch(exitWith));
}

main().catch(exitWith);
