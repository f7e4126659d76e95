const { DateTime } = require('luxon');
const { invalid } = require('../utils/app-error');

/**
 * Converts the inclusive ISO dates `from` and `to` in `timeZone` to `[start, end)` timestamps for SQL.
 * A missing date leaves that end unbounded.
 */
function toTimestampRange({ from, to }, timeZone) {
  if (from && to && from > to) throw invalid('to', 'The period ends before it starts.');
  const parseDate = (date) => DateTime.fromISO(date, { zone: timeZone });
  return [
    from ? parseDate(from).toISO() : '-infinity',
    to ? parseDate(to).plus({ days: 1 }).toISO() : 'infinity',
  ];
}

module.exports = { toTimestampRange };
