const path = require('node:path');
const dotenv = require('dotenv');
const { cleanEnv, makeValidator, port, str } = require('envalid');
const { IANAZone } = require('luxon');
const { camelCase } = require('../utils/camel-case');
const { AppError } = require('../utils/app-error');

const ROOT = path.resolve(__dirname, '../..');
const LOCAL_DATABASE_URL = 'postgres://127.0.0.1:5432/keyway_dev';

const checked = (hint, isValid, convert = (value) => value) =>
  makeValidator((value) => {
    if (!isValid(value)) throw new Error(hint);
    return convert(value);
  });
const hasScheme = (schemes) => (value) =>
  URL.canParse(value) && schemes.includes(new URL(value).protocol);
const isWebAddress = hasScheme(['http:', 'https:']);
const split = (value) => value.split(',').map((part) => part.trim());

const databaseUrl = checked('must look like postgres://user:password@host/database', (value) =>
  /^postgres(ql)?:\/\//.test(value),
);
const smtpUrl = checked(
  'must look like smtps://user:password@host:465',
  hasScheme(['smtp:', 'smtps:']),
);
const webAddress = checked('must be an http or https address', isWebAddress, (value) =>
  value.replace(/\/+$/, ''),
);
const origins = checked(
  'must be http or https addresses, separated by commas',
  (value) => split(value).every(isWebAddress),
  (value) => split(value).map((address) => new URL(address).origin),
);
const mailbox = checked('must hold an email address', (value) => /\S@\S/.test(value));
const secret = checked(
  'must be 32 or more random characters (openssl rand -hex 32 makes one)',
  (value) => value.length >= 32 && new Set(value).size >= 8,
);
const count = checked('must be a whole number', (value) => /^\d{1,10}$/.test(value), Number);
const timeZone = checked('must be a time zone such as America/Chicago', IANAZone.isValidZone);
const days = checked(
  'must be dates such as 2027-12-24, separated by commas',
  (value) => split(value).every((day) => /^\d{4}-\d\d-\d\d$/.test(day) && Date.parse(day)),
  split,
);
const folder = makeValidator((value) => path.resolve(ROOT, value));

const SPECS = {
  DATABASE_URL: databaseUrl(),
  JWT_SECRET: secret(),
  PUBLIC_URL: webAddress(),
  SMTP_URL: smtpUrl(),
  MAIL_FROM: mailbox(),
  PORT: port({ default: 4000 }),
  HOST: str({ default: '127.0.0.1' }),
  ALLOWED_ORIGINS: origins({ default: [] }),
  TRUST_PROXY: str({ default: 'loopback' }),
  DATABASE_POOL_SIZE: count({ default: 10 }),
  STATEMENT_TIMEOUT_MS: count({ default: 15_000 }),
  RATE_LIMIT_PER_MINUTE: count({ default: 6000 }),
  MEDIA_DIR: folder({ default: path.join(ROOT, 'storage/media') }),
  VISION_MODEL_DIR: folder({ default: path.join(ROOT, 'storage/vision-model') }),
  CARD_GATEWAY_URL: webAddress({ default: undefined }),
  CARD_GATEWAY_KEY: str({ default: undefined }),
  CARD_GATEWAY_TIMEOUT_MS: count({ default: 10_000 }),
  STANDARD_DELIVERY_CENTS: count({ default: 1295 }),
  WAREHOUSE_TIME_ZONE: timeZone({ default: 'America/Chicago' }),
  HOLIDAYS: days({ default: undefined }),
  SUPPORT_EMAIL: mailbox({ default: undefined }),
  SUPPORT_PHONE: str({ default: undefined }),
  SUPPORT_HOURS: str({ default: 'Monday to Friday, 7 am to 7 pm Central' }),
};

/** The environment, then the root's .env. An empty value counts as not set. */
function loadEnvironment() {
  dotenv.config({ path: path.join(ROOT, '.env'), quiet: true });
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

function readSpecs(env, specs) {
  const reporter = ({ errors }) => {
    const problems = Object.entries(errors).map(([name, error]) =>
      env[name] === undefined ? `${name} is not set.` : `${name} ${error.message}.`,
    );
    if (problems.length > 0) throw new AppError(500, 'bad_settings', problems.join('\n'));
  };
  const values = cleanEnv(env, specs, { reporter });
  return Object.fromEntries(Object.keys(specs).map((name) => [camelCase(name), values[name]]));
}

/** The server's settings, in camelCase. Throws, naming every one that is missing or weak. */
const readSettings = (env = loadEnvironment()) => readSpecs(env, SPECS);

/** Operator commands only queue mail and sign nobody in, so they need none of those settings. */
function readCommandSettings(env = loadEnvironment()) {
  const { JWT_SECRET, PUBLIC_URL, SMTP_URL, MAIL_FROM, ...specs } = SPECS;
  return readSpecs({ DATABASE_URL: LOCAL_DATABASE_URL, ...env }, specs);
}

module.exports = { ROOT, LOCAL_DATABASE_URL, loadEnvironment, readSettings, readCommandSettings };
