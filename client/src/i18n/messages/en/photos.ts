export const photos = {
  label: 'Photos',
  photo: 'Photo',
  numbered: 'Photo {{number}} of {{total}}',
  add: 'Add photo',
  remove: 'Remove photo',
  retry: 'Retry upload',
  uploading: 'Uploading photo',
  unavailable: 'The photo did not load',
  sources: { camera: 'Take a photo', library: 'Choose from library', files: 'Choose from files' },
  denied:
    'The app has no access to the camera. Choose the picture from your files, or allow access in Settings.',
  failed:
    'The photo could not be opened. Choose it from your files, or check the app’s access in Settings.',
  settings: 'Open Settings',
  unreadable: 'This file is not a photo that we can read. Choose a JPEG or PNG.',
  tooLarge: 'This photo is over 5 MB even after shrinking. Choose another.',
  tooMany: 'Some photos were left out: the limit here is {{max}}.',
  previous: 'Previous photo',
  next: 'Next photo',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
};
