const { expect, getButton } = require('./fixtures');

const getField = (scope, label) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true });

/** Fills each field of `valuesByLabel` and presses the button named `buttonName`. */
async function submitForm(scope, valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value);
  }
  await getButton(scope, buttonName).click();
}

/** Waits for Home, which is the first screen after sign-in. */
async function expectSignedIn(page) {
  await expect(page).toHaveTitle('Home · Keyway');
}

module.exports = { getField, submitForm, expectSignedIn };
