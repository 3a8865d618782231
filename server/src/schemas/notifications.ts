import { LIMITS } from '@chalet/core/limits';
import type { PushRegistration, ReadNotificationsRequest } from '@chalet/core/wire/notifications';
import Joi from 'joi';
import { id, text } from './fields';

export const readRequest = Joi.object<ReadNotificationsRequest>({
  ids: Joi.array().items(id).max(LIMITS.largestPageSize),
});

export const pushRegistration = Joi.object<PushRegistration>({
  token: text(LIMITS.longTextLength).required(),
});
