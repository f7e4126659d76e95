/* global document */
// Runs in the browser. The form also works without it.

function formatCardNumber(value) {
  const digits = value.replace(/\D/g, '');
  const isAmericanExpress = /^3[47]/.test(digits);
  if (!isAmericanExpress) return digits.replace(/(\d{4})(?=\d)/g, '$1 ');
  return [digits.slice(0, 4), digits.slice(4, 10), digits.slice(10)].filter(Boolean).join(' ');
}

function formatExpiry(value) {
  const hasOneDigitMonth = /^([2-9]|1\D)/.test(value);
  const digits = (hasOneDigitMonth ? `0${value}` : value).replace(/\D/g, '');
  return digits.length > 2 ? `${digits.slice(0, 2)} / ${digits.slice(2)}` : digits;
}

function addFormatter(inputId, formatValue) {
  const input = document.getElementById(inputId);
  input?.addEventListener('input', () => {
    // Setting `value` moves the caret to the end, which would disrupt an edit in the middle.
    if (input.selectionStart === input.value.length) input.value = formatValue(input.value);
  });
}

addFormatter('number', formatCardNumber);
addFormatter('expiry', formatExpiry);
