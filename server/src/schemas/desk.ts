import type { Wording } from '@chalet/core/language';
import { LIMITS } from '@chalet/core/limits';
import {
  QUEUE_VIEWS,
  type AssignRequest,
  type QueueQuery,
  type ResolveRequest,
  type SavedReplyRequest,
} from '@chalet/core/wire/desk';
import { OUTCOMES } from '@chalet/core/wire/threads';
import Joi from 'joi';
import type { Paging } from '../services/paging';
import type { Credit } from '../services/tickets/settle';
import { amount, id, oneOf, optionalText, paging, text, wholeNumber } from './fields';

export const queueQuery = Joi.object<QueueQuery & Paging>({
  ...paging,
  view: oneOf(QUEUE_VIEWS),
  q: optionalText(LIMITS.nameLength).description('A reference, a phone number, a name or words.'),
});

export const assignRequest = Joi.object<AssignRequest>({ assigneeId: id.allow(null).required() });

export const creditRequest = Joi.object<Credit>({
  amount: amount({ min: 0 }).required().description('Riyals: the breach credit.'),
  walletPart: amount({ min: 0 })
    .default(0)
    .description('Riyals of the wallet part to give back, on top of `amount`.'),
  reason: text(LIMITS.reasonLength).required(),
});

export const resolveRequest = Joi.object<ResolveRequest>({
  outcome: oneOf(OUTCOMES),
  text: optionalText(LIMITS.messageLength),
  lastSeenId: id,
});

function inBothLanguages(maxLength: number): Joi.ObjectSchema<Wording> {
  const words = text(maxLength).required();
  return Joi.object<Wording>({ ar: words, en: words }).required();
}

export const savedReplyRequest = Joi.object<SavedReplyRequest>({
  title: inBothLanguages(LIMITS.nameLength),
  text: inBothLanguages(LIMITS.messageLength),
});

export const figuresQuery = Joi.object<{ days: number }>({
  days: wholeNumber({ min: 1, max: 30 }).default(7),
});
