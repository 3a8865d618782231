import Joi from 'joi';
import { PHOTO_SIZES, type PhotoSize } from '../services/photos/files';
import { oneOf } from './fields';

export const photoUpload = Joi.object<{ photo: Buffer }>({
  photo: Joi.binary().required().description('A JPEG, PNG or WebP file.'),
});

export const photoQuery = Joi.object<{ size: PhotoSize }>({
  size: oneOf(PHOTO_SIZES).default('full'),
});
