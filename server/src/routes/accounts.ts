import * as accounts from '../controllers/accounts';
import * as schemas from '../schemas/accounts';
import { route, type Route } from './route';

export const accountRoutes: Route[] = [
  route('POST /auth/otp', 'Send a sign-in code', 'anyone', accounts.requestCode, {
    input: schemas.otpRequest,
    rate: 'codeRequest',
    ownTransactions: true,
  }),
  route('POST /auth/verify', 'Trade the code for a session', 'anyone', accounts.verifyCode, {
    input: schemas.verifyRequest,
    rate: 'codeTry',
  }),
  route('POST /auth/profile', 'Choose a role and a name', 'signed-in', accounts.saveProfile, {
    input: schemas.profileRequest,
  }),
  route('POST /auth/sign-out', 'End this session', 'signed-in', accounts.endSession, {
    rate: 'read', // Someone who has used up their writes must still be able to leave.
    ownTransactions: true,
  }),
  route('GET /me', 'Read your account', 'signed-in', accounts.show),
  route('PATCH /me', 'Change your name, language or alerts', 'signed-in', accounts.change, {
    input: schemas.accountChange,
  }),
  route('GET /me/deletion', 'See what deleting would lose', 'signed-in', accounts.previewDeletion),
  route('DELETE /me', 'Delete your account', 'signed-in', accounts.remove, {
    input: schemas.deletionQuery,
  }),
];
