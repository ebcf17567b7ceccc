import { resolve } from 'node:path';
import { pickBy } from 'es-toolkit';
import { number, object, string } from 'yup';

const environmentSchema = object({
  DATABASE_URL: string().required('DATABASE_URL is not set. Set it to the PostgreSQL address.'),
  HOST: string().default('127.0.0.1'),
  PORT: number().integer().min(0).max(65535).default(3000),
  FILES_DIRECTORY: string().default('.data/files'),
  RATE_LIMIT_MULTIPLIER: number().positive().default(1),
  TRUSTED_PROXY_COUNT: number().integer().min(0).default(0),
  LOG_LEVEL: string().oneOf(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  SMTP_URL: string(),
  MAIL_FROM: string().when('SMTP_URL', {
    is: Boolean,
    then: (schema) => schema.required('MAIL_FROM is required when SMTP_URL is set.'),
  }),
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
  };
}
