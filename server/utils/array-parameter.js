/**
 * Returns SQL for the array parameter `placeholder` of `type`, such as 'text[]', that hides its
 * length from the planner. PostgreSQL otherwise replans a prepared statement on every execution with
 * a short array, which takes longer than the index lookups themselves.
 */
const buildArrayParameterSql = (placeholder, type) => `(SELECT ${placeholder}::${type})::${type}`;

module.exports = { buildArrayParameterSql };
