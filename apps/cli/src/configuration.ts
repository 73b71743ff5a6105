import { ASSET_CLASSES } from '@sft/domain';
import type { Settings } from '@sft/server';
import { z } from 'zod';
import { CommandError } from './command-error';

const needed = (what: string) => ({
  error: ({ input }: { input: unknown }) =>
    `${input === undefined ? 'is missing' : 'is wrong'}: give ${what}`,
});
const address = (protocol: RegExp, what: string) => z.url({ protocol, ...needed(what) });
const httpAddress = address(/^https?$/, 'an https:// address');
const credential = z.string(needed('the credential that the service issued'));
const whole = (min: number, max: number) =>
  z.coerce
    .number(needed(`a whole number from ${min} to ${max}`))
    .int()
    .min(min)
    .max(max);

/** Reads settings one by one and gathers every fault, so that one start names them all. */
function createReader(env: NodeJS.ProcessEnv) {
  const faults: string[] = [];
  const given = (name: string) => env[name]?.trim() || undefined;

  function read<Value>(name: string, schema: z.ZodType<Value>): Value {
    const result = schema.safeParse(given(name));
    if (!result.success) faults.push(`${name} ${result.error.issues[0]?.message}`);
    return result.data as Value;
  }

  /** A service is off when none of its settings is given, and needs all of them otherwise. */
  function service<Name extends string>(settings: Record<Name, [string, z.ZodType<string>]>) {
    const parts = Object.entries<[string, z.ZodType<string>]>(settings);
    if (!parts.some(([, [name]]) => given(name))) return undefined;
    const values = parts.map(([key, [name, schema]]) => [key, read(name, schema)]);
    return Object.fromEntries(values) as Record<Name, string>;
  }

  return { faults, read, service };
}

/**
 * Production's settings, from the environment. An operator command reads the same ones, but can do
 * without the services that only a running server needs.
 */
export function readConfiguration(env: NodeJS.ProcessEnv, purpose: 'serve' | 'command') {
  const { faults, read, service } = createReader(env);

  const databaseUrl = read('DATABASE_URL', address(/^postgres(ql)?$/, 'a postgres:// address'));
  const endpoints = ASSET_CLASSES.flatMap((assetClass) => {
    const prefix = `VENUE_${assetClass.toUpperCase()}`;
    const endpoint = service({
      url: [`${prefix}_URL`, address(/^wss?$/, 'a wss:// address')],
      token: [`${prefix}_TOKEN`, credential],
    });
    return endpoint ? [[assetClass, endpoint] as const] : [];
  });

  const settings: Settings = {
    simulated: false,
    secret: read('SERVER_SECRET', z.string(needed('at least 32 random characters')).min(32)),
    venues: { endpoints: Object.fromEntries(endpoints) },
    bank: service({
      url: ['BANK_URL', httpAddress],
      apiKey: ['BANK_API_KEY', credential],
      callbackSecret: ['BANK_CALLBACK_SECRET', credential],
    }),
    analytics: service({
      url: ['ANALYTICS_URL', httpAddress],
      apiKey: ['ANALYTICS_API_KEY', credential],
    }),
    sms: service({ url: ['SMS_URL', httpAddress], apiKey: ['SMS_API_KEY', credential] }),
    smtp: service({
      url: ['SMTP_URL', address(/^smtps?$/, 'an smtp:// or smtps:// address')],
      from: ['SMTP_FROM', z.string(needed('the address that codes are sent from'))],
    }),
    disclosuresDir: read('DISCLOSURES_DIR', z.string().optional()),
    retentionYears: read('RETENTION_YEARS', whole(0, 100).default(10)),
    trustedProxies: read('TRUSTED_PROXIES', z.string().optional()),
  };
  if (purpose === 'serve' && !settings.sms) {
    faults.push('SMS_URL and SMS_API_KEY are missing: nobody can register without a text message');
  }

  const configuration = {
    databaseUrl,
    settings,
    host: read('HOST', z.string().default('127.0.0.1')),
    port: read('PORT', whole(0, 65_535).default(8080)),
    metricsHost: read('METRICS_HOST', z.string().default('127.0.0.1')),
    metricsPort: read('METRICS_PORT', whole(0, 65_535).optional()),
    poolSize: read('DATABASE_POOL_SIZE', whole(8, 500).default(16)),
    logLevel: read(
      'LOG_LEVEL',
      z
        .enum(['debug', 'info', 'warn', 'error'], needed('debug, info, warn or error'))
        .default('info'),
    ),
  };
  if (faults.length > 0) {
    throw new CommandError(['The configuration is not complete:', ...faults].join('\n  '));
  }
  return configuration;
}
