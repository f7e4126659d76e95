// envalid validators. Each error message completes a sentence that starts with the setting's name.
const net = require('node:net');
const { makeValidator } = require('envalid');
const { DateTime, IANAZone } = require('luxon');

// Timers and PostgreSQL's integer type overflow a little above this.
const MAX_INTEGER = 2_000_000_000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const NAMED_SUBNETS = ['loopback', 'linklocal', 'uniquelocal'];

function createParser(errorMessage, isValid, convert = (value) => value) {
  return makeValidator((value) => {
    if (!isValid(value)) throw new Error(errorMessage);
    return convert(value);
  });
}

const splitList = (value) => value.split(',').map((item) => item.trim());

const hasProtocol = (value, protocols) =>
  URL.canParse(value) && protocols.includes(new URL(value).protocol);

const isHttpUrl = (value) => hasProtocol(value, ['http:', 'https:']);
const isLoopbackUrl = (value) =>
  isHttpUrl(value) && LOOPBACK_HOSTNAMES.includes(new URL(value).hostname);
const isOrigin = (value) => isHttpUrl(value) && new URL(value).pathname === '/';
const toOrigin = (value) => new URL(value).origin;
const isInteger = (value) => /^\d+$/.test(value) && Number(value) <= MAX_INTEGER;
const isDate = (value) => DateTime.fromFormat(value, 'yyyy-MM-dd').isValid;
const isSubnet = (value) => NAMED_SUBNETS.includes(value) || net.isIP(value.split('/')[0]) !== 0;

module.exports = {
  parseDatabaseUrl: createParser('must look like postgres://user:password@host/database', (value) =>
    /^postgres(ql)?:\/\//.test(value),
  ),
  parseSmtpUrl: createParser('must look like smtps://user:password@host:465', (value) =>
    hasProtocol(value, ['smtp:', 'smtps:']),
  ),
  parseOrigin: createParser('must be an http or https URL without a path', isOrigin, toOrigin),
  parseOrigins: createParser(
    'must be http or https URLs without a path, separated by commas',
    (value) => splitList(value).every(isOrigin),
    (value) => splitList(value).map(toOrigin),
  ),
  parseGatewayUrl: createParser(
    'must be an https URL (http is accepted for localhost only)',
    (value) => hasProtocol(value, ['https:']) || isLoopbackUrl(value),
    (value) => value.replace(/\/+$/, ''),
  ),
  parseTrustProxy: createParser(
    'must be a number of proxies, or "loopback", IP addresses or subnets, separated by commas',
    (value) => isInteger(value) || splitList(value).every(isSubnet),
    // Express would read the string "1" as an IP address.
    (value) => (isInteger(value) ? Number(value) : value),
  ),
  parseMailbox: createParser('must contain an email address', (value) => /\S@\S/.test(value)),
  parseSecret: createParser(
    'must be 32 or more random characters (openssl rand -hex 32 generates them)',
    (value) => value.length >= 32 && new Set(value).size >= 8,
  ),
  parseInteger: createParser(`must be an integer from 0 to ${MAX_INTEGER}`, isInteger, Number),
  parsePositiveInteger: createParser(
    `must be an integer from 1 to ${MAX_INTEGER}`,
    (value) => isInteger(value) && Number(value) > 0,
    Number,
  ),
  parseTimeZone: createParser('must be a time zone such as America/Chicago', IANAZone.isValidZone),
  parseDates: createParser(
    'must be dates such as 2027-12-24, separated by commas',
    (value) => splitList(value).every(isDate),
    splitList,
  ),
};
