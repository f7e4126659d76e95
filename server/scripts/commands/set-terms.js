const { Argument } = require('commander');

async function runSetTerms({ db }, email, state) {
  const { setTermsEnabled } = require('../../services/account/accounts');
  const { companyName } = await setTermsEnabled(db, email, state === 'on');
  console.log(`Account terms are ${state} for ${companyName}.`);
}

function registerSetTerms(program, withDependencies) {
  program
    .command('set-terms')
    .helpGroup('Accounts:')
    .description('switch ordering on account terms on or off')
    .argument('<email>', 'the email of any member of the account')
    .addArgument(new Argument('<state>').choices(['on', 'off']))
    .action(withDependencies(runSetTerms));
}

module.exports = registerSetTerms;
