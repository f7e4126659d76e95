module.exports = function registerMigrate(program, withDependencies) {
  program
    .command('migrate')
    .helpGroup('Data:')
    .description('bring the database schema up to date')
    .action(
      withDependencies(async (dependencies) => {
        const { applyMigrations } = require('../../config/migrate');
        const applied = await applyMigrations(dependencies);
        for (const name of applied) console.log(`Applied ${name}`);
        console.log('The schema is up to date.');
      }),
    );
};
