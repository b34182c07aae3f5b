import { useCameraPermissions } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import {
  listOf,
  openApp,
  press,
  screen,
  student,
  university,
  waitFor,
} from '../support';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

const answers = { 'GET /universities': listOf([university]) };
const allowCamera = (granted) =>
  useCameraPermissions.mockReturnValue([null, async () => ({ granted })]);

beforeEach(() => allowCamera(false));

test.each([
  ['Take a photo', /Camera access is off/],
  ['Choose from library', /Photo access is off/],
])(
  '"%s" without permission links to the settings',
  async (action, explanation) => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
      granted: false,
    });
    const openSettings = jest
      .spyOn(Linking, 'openSettings')
      .mockResolvedValue()
      .mockClear();
    await openApp('/me/edit', { answers });
    await press('Add a photo');
    await press(action);

    expect(await screen.findByText(explanation)).toBeOnTheScreen();
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();
  }
);

test('a chosen photo is cropped, compressed until it fits, and uploaded', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///large.heic' }],
  });
  const saveAsync = async ({ compress }) => ({
    uri: `file:///${compress}.jpg`,
    base64: 'A'.repeat(compress * 600_000),
  });
  const editor = {
    crop: jest.fn(() => editor),
    resize: jest.fn(() => editor),
    renderAsync: async () => ({ width: 4000, height: 3000, saveAsync }),
  };
  ImageManipulator.manipulate.mockReturnValue(editor);
  const append = jest.spyOn(FormData.prototype, 'append');
  const app = await openApp('/me/edit', {
    answers: { ...answers, 'POST /me/avatar': student },
  });
  await press('Add a photo');
  await press('Choose from library');

  await waitFor(() =>
    expect(app.requests.map(({ route }) => route)).toContain('POST /me/avatar')
  );
  expect(editor.crop).toHaveBeenCalledWith({
    originX: 500,
    originY: 0,
    width: 3000,
    height: 3000,
  });
  expect(editor.resize).toHaveBeenCalledWith({ width: 512, height: 512 });
  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///0.5.jpg',
    name: 'avatar.jpg',
    type: 'image/jpeg',
  });
});

test('the camera opens once allowed, and closes without a photo', async () => {
  allowCamera(true);
  await openApp('/me/edit', { answers });
  await press('Add a photo');
  await press('Take a photo');
  expect(await screen.findByLabelText('Switch camera')).toBeOnTheScreen();
  await press('Cancel');
  await waitFor(() =>
    expect(screen.queryByLabelText('Switch camera')).toBeNull()
  );
});
