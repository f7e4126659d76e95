const path = require('node:path');
const dotenv = require('dotenv');
const { cleanEnv, makeValidator, port, str } = require('envalid');
const { camelCase } = require('../utils/camel-case');
const { AppError } = require('../utils/app-error');
const {
  parseDatabaseUrl,
  parseDates,
  parseGatewayUrl,
  parseInteger,
  parseMailbox,
  parseOrigin,
  parseOrigins,
  parsePositiveInteger,
  parseSecret,
  parseSmtpUrl,
  parseTimeZone,
  parseTrustProxy,
} = require('./setting-parsers');

const ROOT = path.resolve(__dirname, '../..');
const LOCAL_DATABASE_URL = 'postgres://127.0.0.1:5432/keyway_dev';

const parseDirectory = makeValidator((value) => path.resolve(ROOT, value));

const SPECS = {
  DATABASE_URL: parseDatabaseUrl(),
  JWT_SECRET: parseSecret(),
  PUBLIC_URL: parseOrigin(),
  SMTP_URL: parseSmtpUrl(),
  MAIL_FROM: parseMailbox(),
  PORT: port({ default: 4000 }),
  HOST: str({ default: '127.0.0.1' }),
  ALLOWED_ORIGINS: parseOrigins({ default: [] }),
  TRUST_PROXY: parseTrustProxy({ default: 'loopback' }),
  DATABASE_POOL_SIZE: parsePositiveInteger({ default: 10 }),
  STATEMENT_TIMEOUT_MS: parseInteger({ default: 15_000 }),
  RATE_LIMIT_PER_MINUTE: parsePositiveInteger({ default: 6000 }),
  MEDIA_DIR: parseDirectory({ default: path.join(ROOT, 'storage/media') }),
  VISION_MODEL_DIR: parseDirectory({ default: path.join(ROOT, 'storage/vision-model') }),
  CARD_GATEWAY_URL: parseGatewayUrl({ default: undefined }),
  CARD_GATEWAY_KEY: str({ default: undefined }),
  CARD_GATEWAY_TIMEOUT_MS: parsePositiveInteger({ default: 10_000 }),
  STANDARD_DELIVERY_CENTS: parseInteger({ default: 1295 }),
  WAREHOUSE_TIME_ZONE: parseTimeZone({ default: 'America/Chicago' }),
  HOLIDAYS: parseDates({ default: undefined }),
  SUPPORT_EMAIL: parseMailbox({ default: undefined }),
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
