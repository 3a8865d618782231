import path from 'node:path';
import { parsePhone } from '@chalet/core/input/phone';
import Joi from 'joi';
import { StartError } from '../errors';
import type { Trial } from './trial';

export interface Settings {
  /** Null in live mode. */
  trial: Trial | null;
  PORT: number;
  HOST: string;
  DATA_DIR: string;
  DATABASE_URL?: string;
  DATABASE_POOL_SIZE: number;
  AGENT_PHONES: string[];
  SESSION_SECRET?: string;
  ADAPTERS?: string;
  ADAPTER_TIMEOUT_MS: number;
  TRUST_PROXY: number;
  RATE_LIMIT_FACTOR: number;
  LOG_LEVEL: string;
}

function readPhones(list: string): string[] {
  const entries = list.split(/[,،]/).filter((entry) => entry.trim() !== '');
  if (entries.length === 0) throw new Error('it holds no number');
  return entries.map((entry, index) => {
    const phone = parsePhone(entry);
    if (!phone.ok) throw new Error(`entry ${index + 1}. ${phone.problem.en}`);
    return phone.value;
  });
}

function checkSecret(secret: string): string {
  if (secret.length >= 32 && new Set(secret).size >= 10) return secret;
  throw new Error('use 32 or more random characters, such as the output of `openssl rand -hex 32`');
}

const text = Joi.string().trim().empty('');
const number = Joi.number().empty('');
const requiredWhenLive = text.when('trial', { is: null, then: Joi.required() });

const schema = Joi.object<Settings>({
  trial: Joi.any(),
  PORT: number.port().default(4000),
  HOST: text.hostname().default('127.0.0.1'),
  DATA_DIR: text.default('data'),
  DATABASE_URL: requiredWhenLive.pattern(/^postgres(ql)?:\/\//),
  DATABASE_POOL_SIZE: number.integer().min(1).default(10),
  AGENT_PHONES: text.custom(readPhones).default(({ trial }: Settings) => trial?.agentPhones ?? []),
  SESSION_SECRET: requiredWhenLive.custom(checkSecret),
  ADAPTERS: requiredWhenLive,
  ADAPTER_TIMEOUT_MS: number.integer().min(1).max(60_000).default(10_000),
  TRUST_PROXY: number.integer().min(0).default(0),
  RATE_LIMIT_FACTOR: number.positive().default(1),
  LOG_LEVEL: text
    .valid('info', 'warn', 'error', 'silent')
    .default(({ trial }: Settings) => (trial ? 'warn' : 'info')),
}).messages({
  'any.required': '{#label} is required in live mode',
  'any.custom': '{#label} is not usable: {#error.message}',
  'string.pattern.base': '{#label} must start with postgres://',
});

export function readSettings(environment: NodeJS.ProcessEnv, trial: Trial | null): Settings {
  const { value, error } = schema.validate(
    { ...environment, trial },
    { abortEarly: false, stripUnknown: true, errors: { wrap: { label: false } } },
  );
  if (error) throw new StartError(error.message);
  return { ...value, DATA_DIR: path.resolve(value.DATA_DIR) };
}

/** Those of the running server. */
export let settings: Settings;

export function applySettings(next: Settings): void {
  settings = next;
}
