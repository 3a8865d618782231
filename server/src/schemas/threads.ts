import { LIMITS } from '@chalet/core/limits';
import type { ClientFrame } from '@chalet/core/wire/socket';
import {
  AUDIENCES,
  THREAD_KINDS,
  TICKET_TYPES,
  TOPICS,
  WANTS,
  type FeedbackRequest,
  type MessageRequest,
  type MessagesQuery,
  type ThreadRequest,
  type ThreadsQuery,
} from '@chalet/core/wire/threads';
import Joi from 'joi';
import type { Paging } from '../services/paging';
import { id, oneOf, optionalText, paging, photoUrl, text } from './fields';

const CLIENT_ID_LENGTH = 100;

export const threadRequest = Joi.object<ThreadRequest>({
  kind: oneOf(THREAD_KINDS).required(),
  text: text(LIMITS.messageLength).required(),
  ticketType: oneOf(TICKET_TYPES),
  bookingId: id,
  ownerGroupId: id.when('kind', { is: 'inquiry', then: Joi.required() }),
  topic: oneOf(TOPICS),
  wanted: oneOf(WANTS),
  photoUrls: Joi.array().items(photoUrl).max(LIMITS.ticketPhotos),
});

export const threadsQuery = Joi.object<ThreadsQuery & Paging>({
  ...paging,
  kind: oneOf(THREAD_KINDS),
  ownerGroupId: id,
});

export const messagesQuery = Joi.object<MessagesQuery & Paging>({
  ...paging,
  after: id.description('Gives the messages after this one, oldest first.'),
});

const message = {
  text: optionalText(LIMITS.messageLength).description('Required unless there is a photo.'),
  photoUrl,
  audience: oneOf(AUDIENCES),
  clientId: text(CLIENT_ID_LENGTH).description(
    'A message sent again with the same one is stored once.',
  ),
  lastSeenId: id,
};

export const messageRequest = Joi.object<MessageRequest>(message);

export const sendingFrame = Joi.object<Extract<ClientFrame, { type: 'send' }>>({
  ...message,
  threadId: id.required(),
  clientId: message.clientId.required(),
});

export const feedbackRequest = Joi.object<FeedbackRequest>({ solved: Joi.boolean().required() });
