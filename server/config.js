import { resolve } from 'node:path';
import { pickBy } from 'es-toolkit';
import { number, object, string } from 'yup';

const defineUrl = () =>
  string().test({
    name: 'url',
    message: '${path} must be an http:// or https:// address.',
    skipAbsent: true,
    test: (value) => /^https?:\/\//.test(value) && URL.canParse(value),
  });

/** Makes `schema` required when the variable `otherName` is set. */
const requireWith = (otherName, schema) =>
  schema.when(otherName, {
    is: Boolean,
    then: (field) => field.required(({ path }) => `${path} is required when ${otherName} is set.`),
  });

// No outside service has a default address, so the server contacts only the hosts named here.
const environmentSchema = object({
  DATABASE_URL: string().required('DATABASE_URL is not set. Set it to the PostgreSQL address.'),
  HOST: string().default('127.0.0.1'),
  PORT: number().integer().min(0).max(65535).default(3000),
  FILES_DIRECTORY: string().default('.data/files'),
  RATE_LIMIT_MULTIPLIER: number().positive().default(1),
  TRUSTED_PROXY_COUNT: number().integer().min(0).default(0),
  LOG_LEVEL: string().oneOf(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  SMTP_URL: string(),
  MAIL_FROM: requireWith('SMTP_URL', string()),
  EXPO_PUSH_URL: defineUrl(),
  EXPO_ACCESS_TOKEN: string(),
  FMCSA_DATASETS_URL: requireWith('FMCSA_QCMOBILE_URL', defineUrl()),
  FMCSA_APP_TOKEN: string(),
  FMCSA_QCMOBILE_URL: defineUrl(),
  FMCSA_WEB_KEY: requireWith('FMCSA_QCMOBILE_URL', string()),
  FMCSA_TIMEOUT_MS: number().integer().positive().default(10_000),
  FMCSA_RETRY_DELAY_MS: number().integer().min(0).default(500),
});

/** Reads the configuration from `environment`, in which an empty variable counts as unset. */
export function readConfig(environment) {
  const variables = environmentSchema.validateSync(pickBy({ ...environment }, Boolean));
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    filesDirectory: resolve(variables.FILES_DIRECTORY),
    rateLimitMultiplier: variables.RATE_LIMIT_MULTIPLIER,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    push: { url: variables.EXPO_PUSH_URL, accessToken: variables.EXPO_ACCESS_TOKEN },
    fmcsa: {
      datasetsUrl: variables.FMCSA_DATASETS_URL,
      appToken: variables.FMCSA_APP_TOKEN,
      qcMobileUrl: variables.FMCSA_QCMOBILE_URL,
      webKey: variables.FMCSA_WEB_KEY,
      timeoutMs: variables.FMCSA_TIMEOUT_MS,
      retryDelayMs: variables.FMCSA_RETRY_DELAY_MS,
    },
  };
}
