const { TEST_CARDS } = require('./card-gateway');
const { DEMO_LOGINS, DEMO_PASSWORD } = require('./seed/logins');

function printDemoLogins() {
  console.log(`  Test logins, password ${DEMO_PASSWORD}
    ${DEMO_LOGINS.buyer.email}       a buyer with a year of history
    ${DEMO_LOGINS.admin.email}       that account's admin
    ${DEMO_LOGINS.limitedBuyer.email}  a buyer with spending limits
    ${DEMO_LOGINS.newAdmin.email}        a new account
  Try part number A100, bin label BL-1042, and F400 at 25% off.`);
}

function printSummary({ webUrl, phoneUrl, apiUrl, mailUrl, hasDemoLogins }) {
  console.log(`
Keyway is ready. Ctrl-C stops it.

  Browser  ${webUrl}
  Phone    ${phoneUrl} (Expo Go, on this network)
  API      ${apiUrl}
  Mail     ${mailUrl}
`);
  if (hasDemoLogins) printDemoLogins();
  console.log(
    `  Test cards: ${TEST_CARDS.success} is approved, ${TEST_CARDS.decline} is declined.\n`,
  );
}

module.exports = { printSummary };
