import * as offers from '../controllers/offers';
import * as owners from '../controllers/owners';
import * as units from '../controllers/units';
import { pageQuery, reasonRequest } from '../schemas/fields';
import {
  groupRequest,
  offerChange,
  offerRequest,
  unitChange,
  unitRequest,
  unitSearch,
} from '../schemas/units';
import { route, type Route } from './route';

const reread = units.detail;

export const unitRoutes: Route[] = [
  route('GET /units', 'Search the units on sale', 'anyone', units.search, { input: unitSearch }),
  route('GET /units/:id', 'Read a unit', 'guest-or-user', units.detail),
  route('GET /owners/:id', "Read an owner group's profile", 'anyone', owners.profile),

  route('GET /owner/group', 'Read your group', ['owner'], owners.ownGroup),
  route('PUT /owner/group', 'Save your group', ['owner'], owners.saveGroup, {
    input: groupRequest,
  }),
  route('GET /owner/units', 'List your units', ['owner'], units.own, { input: pageQuery }),
  route('POST /units', 'Submit a unit', ['owner'], units.create, {
    input: unitRequest,
    status: 201,
    reread,
  }),
  route('PATCH /units/:id', 'Edit a unit', ['owner'], units.edit, { input: unitChange }),
  route('POST /units/:id/hide', 'Take a unit off sale', ['owner'], units.hide, { reread }),
  route('POST /units/:id/show', 'Show a hidden unit again', ['owner'], units.show, { reread }),
  route('DELETE /units/:id', 'Delete a unit with no bookings to come', ['owner'], units.remove),

  route('POST /offers', 'Add an offer', ['owner'], offers.create, {
    input: offerRequest,
    status: 201,
  }),
  route('PATCH /offers/:id', 'Edit an offer', ['owner'], offers.edit, { input: offerChange }),
  route('DELETE /offers/:id', 'Delete an offer', ['owner'], offers.remove),

  route('GET /agent/approvals', 'List the units to decide', ['agent'], units.approvals, {
    input: pageQuery,
  }),
  route('POST /units/:id/approve', 'Approve a unit and its owner', ['agent'], units.approve, {
    reread,
  }),
  route('POST /units/:id/send-back', 'Send a unit back', ['agent'], units.sendBack, {
    input: reasonRequest,
    reread,
  }),
];
