const dollars = new Intl.NumberFormat('en-US', { style: 'currency', currency: 'USD' });
const counts = new Intl.NumberFormat('en-US');
const days = new Intl.DateTimeFormat('en-US', {
  weekday: 'long',
  month: 'long',
  day: 'numeric',
  timeZone: 'UTC',
});

const formatMoney = (cents) => dollars.format(cents / 100);

const formatCount = (count) => counts.format(count);

/** "1 line", "1,200 lines". */
const plural = (count, one, many = `${one}s`) =>
  `${formatCount(count)} ${count === 1 ? one : many}`;

/** A calendar day such as "2027-01-11" reads "Monday, January 11" in every time zone. */
const formatDay = (day) => days.format(new Date(`${day}T00:00:00Z`));

/** A moment as "Jan 11, 2027", in the reader's time zone unless one is given. */
const formatDate = (moment, timeZone) =>
  new Date(moment).toLocaleDateString('en-US', {
    month: 'short',
    day: 'numeric',
    year: 'numeric',
    timeZone,
  });

/** "each" or "per box", to follow a price. */
const formatUnit = (uom) => (/^(each|ea\.?)$/i.test(uom) ? 'each' : `per ${uom}`);

module.exports = { formatMoney, formatCount, plural, formatDay, formatDate, formatUnit };
