const { LRUCache } = require('lru-cache');
const { DateTime } = require('luxon');

const MONDAY = 1;
const THURSDAY = 4;
const FRIDAY = 5;

const FIXED_HOLIDAYS = ['01-01', '07-04', '12-25'];
const TRANSIT_BUSINESS_DAYS = { next_day: { min: 1, max: 1 }, standard: { min: 2, max: 5 } };

const estimateCache = new LRUCache({ max: 16 });

const isFixedHoliday = (date) => FIXED_HOLIDAYS.includes(date.toISODate().slice(5));

/** A fixed holiday on a Saturday is observed on Friday, and one on a Sunday on Monday. */
function isObservedFixedHoliday(date) {
  if (date.weekday === FRIDAY && isFixedHoliday(date.plus({ days: 1 }))) return true;
  if (date.weekday === MONDAY && isFixedHoliday(date.minus({ days: 1 }))) return true;
  return isFixedHoliday(date);
}

function isDefaultHoliday(date) {
  const { month, day, weekday } = date;
  const isMemorialDay = month === 5 && weekday === MONDAY && day >= 25;
  const isLaborDay = month === 9 && weekday === MONDAY && day <= 7;
  const isThanksgiving = month === 11 && weekday === THURSDAY && day >= 22 && day <= 28;
  return isMemorialDay || isLaborDay || isThanksgiving || isObservedFixedHoliday(date);
}

/** `holidays` is a list of ISO dates that replaces the six default US holidays. */
function isBusinessDay(date, holidays) {
  if (date.weekday > FRIDAY) return false;
  return holidays ? !holidays.includes(date.toISODate()) : !isDefaultHoliday(date);
}

function addBusinessDays(startDate, dayCount, holidays) {
  let date = startDate;
  let remainingDays = dayCount;
  while (remainingDays > 0) {
    date = date.plus({ days: 1 });
    if (isBusinessDay(date, holidays)) remainingDays -= 1;
  }
  return date;
}

function calculateEstimate(settings, deliveryOption, now) {
  const { year, month, day } = DateTime.fromJSDate(now, { zone: settings.warehouseTimeZone });
  const warehouseDate = DateTime.utc(year, month, day);
  const { min, max } = TRANSIT_BUSINESS_DAYS[deliveryOption];
  return {
    earliest: addBusinessDays(warehouseDate, min, settings.holidays).toISODate(),
    latest: addBusinessDays(warehouseDate, max, settings.holidays).toISODate(),
  };
}

/** Returns `{ earliest, latest }` as ISO dates for an order placed at `now`. */
function getDeliveryEstimate(settings, deliveryOption, now = new Date()) {
  // The warehouse date changes only on a minute boundary, so a cached estimate is never stale.
  const epochMinute = Math.floor(now.getTime() / 60_000);
  const key = [epochMinute, deliveryOption, settings.warehouseTimeZone, settings.holidays].join();
  if (!estimateCache.has(key)) {
    estimateCache.set(key, calculateEstimate(settings, deliveryOption, now));
  }
  return { ...estimateCache.get(key) };
}

module.exports = { getDeliveryEstimate };
