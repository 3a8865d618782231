import { ROLES } from '@chalet/core/wire/accounts';
import * as photos from '../controllers/photos';
import { photoQuery, photoUpload } from '../schemas/photos';
import { route, type Route } from './route';

export const photoRoutes: Route[] = [
  route('POST /photos', 'Upload a photo', ROLES, photos.upload, {
    input: photoUpload,
    upload: true,
    rate: 'upload',
    status: 201,
    ownTransactions: true,
  }),
  route('GET /photos/:id', 'Fetch a photo as JPEG', 'guest-or-user', photos.show, {
    input: photoQuery,
    rate: 'photo',
  }),
];
