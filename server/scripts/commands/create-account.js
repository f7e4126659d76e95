const consumers = require('node:stream/consumers');
const { companyNameForm, profileForm } = require('@keyway/rules/forms/account');
const { emailField, setPasswordForm } = require('@keyway/rules/forms/auth');
const { invalid } = require('../../utils/app-error');

/** Validates `value` against a field of rules/forms and returns it normalized. */
function parseOption(optionName, value, field) {
  const error = field(value);
  if (error) throw invalid(optionName, `${optionName}: ${error}`);
  return field.clean ? field.clean(value) : value.trim();
}

async function readPassword() {
  const input = await consumers.text(process.stdin);
  return parseOption('--password-stdin', input.replace(/\r?\n$/, ''), setPasswordForm.password);
}

async function runCreateAccount({ db }, options) {
  const { createAccount } = require('../../services/account/accounts');
  const account = {
    companyName: parseOption('--company', options.company, companyNameForm.companyName),
    name: parseOption('--name', options.name, profileForm.name),
    email: parseOption('--email', options.email, emailField),
    termsEnabled: options.terms,
    password: options.passwordStdin ? await readPassword() : undefined,
  };
  await createAccount(db, account);
  console.log(`Created ${account.companyName}, with ${account.email} as its admin.`);
  if (!options.passwordStdin) console.log('The invitation is queued. A running server mails it.');
}

function registerCreateAccount(program, withDependencies) {
  program
    .command('create-account')
    .helpGroup('Accounts:')
    .description('create an account and its first admin')
    .requiredOption('--company <name>', "the company's name")
    .requiredOption('--name <name>', "the admin's name")
    .requiredOption('--email <email>', "the admin's email")
    .option('--terms', 'allow ordering on account terms')
    .option(
      '--password-stdin',
      "read the admin's password from stdin instead of mailing an invitation",
    )
    .action(withDependencies(runCreateAccount));
}

module.exports = registerCreateAccount;
