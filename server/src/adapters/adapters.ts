import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Language } from '@chalet/core/language';
import type { NotificationTarget } from '@chalet/core/wire/notifications';
import Joi from 'joi';
import { settings } from '../config/settings';
import { StartError } from '../errors';
import type { PaymentGateway } from './payment-gateway';

export interface OtpSender {
  send(phone: string, code: string, language: Language): Promise<void>;
}

export interface PushDetails {
  /** The same on a retry. */
  notificationId: string;
  /** The device that the user last registered; null if none, or after signing out. */
  token: string | null;
  target: NotificationTarget;
}

export interface PushSender {
  register(token: string, userId: string): Promise<void>;
  send(userId: string, title: string, body: string, details: PushDetails): Promise<void>;
}

export interface Adapters {
  /** Absent in local mode, whose code is always the same. */
  otpSender?: OtpSender;
  /** Without one, card is not offered. */
  paymentGateway?: PaymentGateway;
  /** Without one, notifications reach only the in-app list and the badges. */
  pushSender?: PushSender;
}

/** Those of the running server. Call them through `callAdapter`. */
export let adapters: Adapters = {};

const method = Joi.function().required();
const moduleShape = Joi.object({
  otpSender: Joi.object({ send: method }).required(),
  paymentGateway: Joi.object({ charge: method, find: method }),
  pushSender: Joi.object({ register: method, send: method }),
}).prefs({ allowUnknown: true, errors: { wrap: { label: false } } });

async function importAdapters(file: string): Promise<Adapters> {
  try {
    const exported: Adapters = { ...(await import(pathToFileURL(path.resolve(file)).href)) };
    await moduleShape.validateAsync(exported);
    return exported;
  } catch (error) {
    const [cause] = String((error as Error).message).split('\n');
    throw new StartError(`The ADAPTERS module ${file} is not usable: ${cause}`);
  }
}

/** Local mode never loads the operator's module: anyone can sign in, so nothing real may happen. */
export async function loadAdapters(overrides: Adapters = {}): Promise<void> {
  const { trial, ADAPTERS = '' } = settings;
  const standard = trial
    ? { paymentGateway: trial.paymentGateway }
    : await importAdapters(ADAPTERS);
  adapters = { ...standard, ...overrides };
}
