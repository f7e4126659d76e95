module.exports = (program, withParts) => {
  program
    .command('migrate')
    .description('bring the database schema up to date')
    .action(
      withParts(async (parts) => {
        const { migrate } = require('../../config/migrate');
        const applied = await migrate(parts);
        for (const name of applied) console.log(`Applied ${name}`);
        console.log('The schema is up to date.');
      }),
    );
};
