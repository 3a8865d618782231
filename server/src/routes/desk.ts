import * as cases from '../controllers/cases';
import * as desk from '../controllers/desk';
import * as replies from '../controllers/saved-replies';
import { detail as reread } from '../controllers/threads';
import {
  assignRequest,
  creditRequest,
  figuresQuery,
  queueQuery,
  resolveRequest,
  savedReplyRequest,
} from '../schemas/desk';
import { pageQuery, reasonRequest } from '../schemas/fields';
import { route, type Route } from './route';

export const deskRoutes: Route[] = [
  route('GET /agent/queue', 'List or search tickets', ['agent'], desk.queue, { input: queueQuery }),
  route('POST /agent/queue/next', 'Take the most pressing ticket', ['agent'], desk.next, {
    reread,
  }),
  route('GET /agent/counts', 'Count the work that waits', ['agent'], desk.counts),
  route('GET /agent/agents', 'List the agents', ['agent'], desk.agents),
  route('GET /agent/figures', "Read support's figures", ['agent'], desk.figures, {
    input: figuresQuery,
  }),

  route('GET /threads/:id/case', "Read a ticket's case file", ['agent'], cases.file),
  route(
    'POST /threads/:id/assign',
    'Take, hand over or release a ticket',
    ['agent'],
    cases.assign,
    { input: assignRequest, reread },
  ),
  route('POST /threads/:id/credit', "Credit the customer's wallet", ['agent'], cases.credit, {
    input: creditRequest,
  }),
  route(
    'POST /threads/:id/cancel-booking',
    "Cancel for the owner's fault",
    ['agent'],
    cases.cancelBooking,
    { input: reasonRequest, reread },
  ),
  route('POST /threads/:id/resolve', 'Resolve a ticket', ['agent'], cases.resolve, {
    input: resolveRequest,
    reread,
  }),

  route('GET /agent/follow-ups', 'List poor reviews to follow up', ['agent'], desk.followUps, {
    input: pageQuery,
  }),
  route('POST /agent/follow-ups/:id/dismiss', 'Dismiss a follow-up', ['agent'], desk.dismiss),

  route('GET /agent/replies', 'List the saved replies', ['agent'], replies.list),
  route('POST /agent/replies', 'Add a saved reply', ['agent'], replies.add, {
    input: savedReplyRequest,
    status: 201,
  }),
  route('PUT /agent/replies/:id', 'Edit a saved reply', ['agent'], replies.edit, {
    input: savedReplyRequest,
  }),
  route('DELETE /agent/replies/:id', 'Delete a saved reply', ['agent'], replies.remove),
];
