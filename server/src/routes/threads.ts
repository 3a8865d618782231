import { ROLES } from '@chalet/core/wire/accounts';
import * as threads from '../controllers/threads';
import {
  feedbackRequest,
  messageRequest,
  messagesQuery,
  threadRequest,
  threadsQuery,
} from '../schemas/threads';
import { route, type Route } from './route';

const reread = threads.detail;

export const threadRoutes: Route[] = [
  route('POST /threads', 'Raise a ticket, or ask an owner', ROLES, threads.open, {
    input: threadRequest,
    status: 201,
    rate: 'message',
    reread,
  }),
  route('GET /threads', 'List your tickets and inquiries', ROLES, threads.list, {
    input: threadsQuery,
  }),
  route('GET /threads/:id', 'Read a thread', ROLES, threads.detail),
  route('GET /threads/:id/messages', "List a thread's messages", ROLES, threads.messages, {
    input: messagesQuery,
  }),
  route('POST /threads/:id/messages', 'Send a message', ROLES, threads.send, {
    input: messageRequest,
    status: 201,
    rate: 'message',
  }),
  route('POST /threads/:id/read', 'Mark a thread as read', ROLES, threads.markRead, {
    rate: 'read',
    reread,
  }),
  route(
    'POST /threads/:id/feedback',
    'Say if it was solved',
    ['customer', 'owner'],
    threads.feedback,
    { input: feedbackRequest, reread },
  ),
];
