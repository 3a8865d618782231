import './support/native-form-data';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { AccessibilityInfo, ActionSheetIOS, Linking, Modal, Platform } from 'react-native';
import { Provider } from 'react-redux';
import { PhotoField } from '../src/components/photos/photo-field';
import { http } from '../src/lib/http';
import { languageChosen } from '../src/store/session/slice';
import { store } from '../src/store/store';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const chosen = (uri) => ({ assets: [{ uri }] });
const resize = jest.fn().mockReturnThis();
const saveAsync = jest.fn(async () => ({ uri: 'file:///shrunk.jpg' }));
const onChange = jest.fn();

// Only a phone's network layer can stream a file from its address, so the request ends here.
const network = jest.fn(async (config) => ({
  config,
  status: 201,
  headers: {},
  data: { url: '/photos/new' },
}));
http.defaults.adapter = network;

beforeEach(() => {
  jest.clearAllMocks();
  const image = { width: 3024, height: 4032, saveAsync, release() {} };
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => image,
    release() {},
  });
  File.mockImplementation(() => ({ size: 600_000 }));
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  store.dispatch(languageChosen('en'));
  render(
    <Provider store={store}>
      <PhotoField label="Photos" max={5} value={['/photos/old']} onChange={onChange} />
    </Provider>,
  );
});

const systemSheets = [];
ActionSheetIOS.showActionSheetWithOptions = (...shown) => void systemSheets.push(shown);

async function choose(name) {
  if (Platform.OS !== 'ios') return fireEvent.press(await screen.findByRole('button', { name }));
  await waitFor(() => expect(systemSheets).toHaveLength(1));
  // It would be left on screen by the picker that opens over it.
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  const [{ options }, onChosen] = systemSheets.pop();
  await act(async () => onChosen(options.indexOf(name)));
}

async function addPhoto(...choices) {
  fireEvent.press(screen.getByRole('button', { name: 'Add photo' }));
  for (const name of choices) await choose(name);
}

const attached = () =>
  waitFor(() => expect(onChange).toHaveBeenCalledWith(['/photos/old', '/photos/new']));

test('a camera photo is shrunk to a JPEG, and that file is uploaded', async () => {
  launchCameraAsync.mockResolvedValue(chosen('file:///camera.heic'));
  await addPhoto('Take a photo');
  await attached();

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///camera.heic');
  expect(resize).toHaveBeenCalledWith({ width: 1536, height: 2048 });
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  const [{ data, headers }] = network.mock.lastCall;
  expect(headers['Content-Type']).toBe('multipart/form-data');
  expect(data.getParts()).toMatchObject([
    { fieldName: 'photo', uri: 'file:///shrunk.jpg', type: 'image/jpeg' },
  ]);
});

test('the library offers only as many photos as there is room for', async () => {
  launchImageLibraryAsync.mockResolvedValue(chosen('file:///album.jpg'));
  await addPhoto('Choose from library');
  await attached();
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 4 }),
  );
});

test('with the camera denied, Settings is linked and files still work', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  getDocumentAsync.mockResolvedValue(chosen('file:///scan.png'));
  await addPhoto('Take a photo', 'Open Settings');
  await addPhoto('Take a photo', 'Choose from files');
  await attached();

  expect(launchCameraAsync).not.toHaveBeenCalled();
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///scan.png');
});

test('a library that will not open leads to the same ways out', async () => {
  launchImageLibraryAsync.mockRejectedValue(new Error('User rejected permissions'));
  await addPhoto('Choose from library', 'Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a file still over 5 MB is refused on the phone, and VoiceOver says so', async () => {
  File.mockImplementation(() => ({ size: 5 * 1024 * 1024 + 1 }));
  launchCameraAsync.mockResolvedValue(chosen('file:///camera.heic'));
  await addPhoto('Take a photo');

  expect(await screen.findByText(/over 5 MB/)).toBeOnTheScreen();
  expect(network).not.toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[expect.stringContaining('over 5 MB')]] : [],
  );
});
