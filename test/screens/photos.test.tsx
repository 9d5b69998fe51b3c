import { screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { buildField } from '@/dev/seed/sampleDefinitions';

import { createDeferred } from '../support/async';
import { createTeam } from '../support/backend';
import { buildDefinition, JPEG_BASE64, TICKET } from '../support/builders';
import {
  getLastAlert,
  pressButton,
  pressText,
  TestApp,
  typeText,
} from '../support/screens/testApp';

const CAMERA_RESULT = {
  canceled: false as const,
  assets: [{ uri: 'file:///camera.jpg', width: 3000, height: 4000 }],
};
const TYPED_TEXTS = {
  Summary: 'Crack',
  'Parts cost': '12,5',
  'Temperature (°C)': '-4',
  Notes: 'By the door',
  Site: 'Depot',
  Serial: 'S-1',
};

const resize = jest.fn();
const saveAsync = jest.fn();
let app: TestApp;

beforeEach(async () => {
  saveAsync.mockResolvedValue({ base64: JPEG_BASE64 });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) } as never);
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as never);
  jest.mocked(launchCameraAsync).mockResolvedValue(CAMERA_RESULT);

  const fields = [
    ...TICKET.fields,
    buildField('site', 'Site', 'text'),
    buildField('serial', 'Serial', 'text'),
  ];
  app = await TestApp.launchProject((await createTeam(buildDefinition({ fields }))).editor);
  await pressText('New ticket');
});

it('resizes the longer side of a photo to 1,600 pixels', async () => {
  await pressButton('Take photo');

  expect(resize).toHaveBeenCalledWith({ height: 1600 });
});

it('lowers the quality until a photo fits in 700 KB', async () => {
  saveAsync.mockResolvedValueOnce({ base64: 'A'.repeat(1_000_000) });

  await pressButton('Take photo');

  expect([...app.fileSystem.files.documents.values()]).toEqual([JPEG_BASE64]);
});

it('offers Settings when the camera permission is denied', async () => {
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as never);

  await pressButton('Take photo');

  expect(getLastAlert().buttons.map(({ text }) => text)).toEqual(['Cancel', 'Open Settings']);
});

describe('when the app is killed while the camera is open', () => {
  beforeEach(async () => {
    for (const [label, text] of Object.entries(TYPED_TEXTS)) await typeText(label, text);
    jest.mocked(launchCameraAsync).mockReturnValue(createDeferred().promise as never);
    jest.mocked(getPendingResultAsync).mockResolvedValue(CAMERA_RESULT);
    await pressButton('Take photo');
    app.killAndRestart();
    await screen.findByLabelText('Summary');
  });

  it('restores all six fields', () => {
    expect(
      Object.keys(TYPED_TEXTS).map((label) => screen.getByLabelText(label).props.value)
    ).toEqual(Object.values(TYPED_TEXTS));
  });

  it('receives the photo that was taken', async () => {
    expect(await screen.findByLabelText('Open full screen: Photo')).toBeOnTheScreen();
  });
});
