import { LANGUAGES } from '@chalet/core/language';
import { LIMITS } from '@chalet/core/limits';
import type {
  AccountChange,
  OtpRequest,
  ProfileRequest,
  VerifyRequest,
} from '@chalet/core/wire/accounts';
import Joi from 'joi';
import { code, oneOf, phone, text } from './fields';

const name = text(LIMITS.nameLength);

export const otpRequest = Joi.object<OtpRequest>({ phone: phone.required() });

export const verifyRequest = Joi.object<VerifyRequest>({
  phone: phone.required(),
  code: code.required(),
});

export const profileRequest = Joi.object<ProfileRequest>({
  role: oneOf(['customer', 'owner']),
  name: name.required(),
});

export const accountChange = Joi.object<AccountChange>({
  name,
  language: oneOf(LANGUAGES),
  notifyNewUnits: Joi.boolean(),
  notifyOffers: Joi.boolean(),
});

export const deletionQuery = Joi.object<{ acceptLoss: boolean }>({
  acceptLoss: Joi.boolean().default(false),
});
