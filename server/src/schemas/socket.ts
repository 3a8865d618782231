import { LANGUAGES } from '@chalet/core/language';
import type { ClientFrame } from '@chalet/core/wire/socket';
import Joi from 'joi';
import { id, oneOf } from './fields';

type Frame<Type> = Extract<ClientFrame, { type: Type }>;

export const anyFrame = Joi.object<Pick<ClientFrame, 'type'>>({
  type: oneOf(['join', 'leave', 'send']).required(),
});

export const joinFrame = Joi.object<Frame<'join'>>({
  token: Joi.string().required(),
  threadId: id,
  language: oneOf(LANGUAGES),
});

export const leaveFrame = Joi.object<Frame<'leave'>>({ threadId: id.required() });
