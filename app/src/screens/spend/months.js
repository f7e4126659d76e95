// A month is a 'YYYY-MM' string. A period is `{ from, to }`, an inclusive range of months.

const MONTH_PATTERN = /^20\d\d-(0[1-9]|1[0-2])$/;

const parseMonth = (month) => new Date(`${month}-01T00:00:00Z`);

export function addMonths(month, monthCount) {
  const date = parseMonth(month);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

export function getCurrentMonth() {
  const now = new Date();
  return addMonths(`${now.getFullYear()}-01`, now.getMonth());
}

export function formatMonth(month, options = { month: 'long', year: 'numeric' }) {
  return parseMonth(month).toLocaleDateString('en-US', { ...options, timeZone: 'UTC' });
}

export function formatPeriod({ from, to }) {
  return from === to ? formatMonth(from) : `${formatMonth(from)} to ${formatMonth(to)}`;
}

export function listMonths({ from, to }) {
  const months = [];
  for (let month = from; month <= to; month = addMonths(month, 1)) months.push(month);
  return months;
}

/** Returns the first and last ISO date of the period, as the API's query takes them. */
export function toDateRange({ from, to }) {
  const lastDate = parseMonth(addMonths(to, 1));
  lastDate.setUTCDate(0);
  return { from: `${from}-01`, to: lastDate.toISOString().slice(0, 10) };
}

/** The first preset is the default period. */
export function getPeriodPresets() {
  const currentMonth = getCurrentMonth();
  const january = `${currentMonth.slice(0, 4)}-01`;
  return [
    { title: 'Last 12 months', from: addMonths(currentMonth, -11), to: currentMonth },
    { title: 'Last 3 months', from: addMonths(currentMonth, -2), to: currentMonth },
    { title: 'This month', from: currentMonth, to: currentMonth },
    { title: 'Last year', from: addMonths(january, -12), to: addMonths(january, -1) },
  ];
}

/** Returns the period in the route's `params`, or the default period if they hold no valid one. */
export function parsePeriod({ from, to } = {}) {
  const isValid = MONTH_PATTERN.test(from) && MONTH_PATTERN.test(to) && from <= to;
  return isValid ? { from, to } : getPeriodPresets()[0];
}
