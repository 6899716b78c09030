import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { createCameraAdapter } from '@/phone/camera';

const mockNativeView = {
  props: null,
  takePictureAsync: jest.fn(),
  getAvailablePictureSizesAsync: jest.fn(),
};

jest.mock('expo-camera', () => ({
  CameraView({ ref, ...props }) {
    mockNativeView.props = props;
    jest.requireActual('react').useImperativeHandle(ref, () => mockNativeView);
    return null;
  },
}));

async function mountPreview(os, pictureSizes = []) {
  jest.replaceProperty(Platform, 'OS', os);
  mockNativeView.getAvailablePictureSizesAsync.mockResolvedValue(pictureSizes);
  const { Preview } = createCameraAdapter();
  const ref = createRef();
  const onReady = jest.fn();
  render(
    <Preview
      ref={ref}
      flashMode="auto"
      isTorchOn
      zoom={0.2}
      onReady={onReady}
      onError={jest.fn()}
    />,
  );
  await act(() => mockNativeView.props.onCameraReady());
  return { camera: ref.current, onReady };
}

describe.each(['ios', 'android'])('on %s', (os) => {
  test('the view is 4:3, follows the physical rotation and keeps the default size and focus', async () => {
    const { onReady } = await mountPreview(os, ['4032x3024', '1920x1080']);

    expect(mockNativeView.props).toMatchObject({
      ratio: '4:3',
      responsiveOrientationWhenOrientationLocked: true,
      pictureSize: undefined,
      flash: 'auto',
      enableTorch: true,
      zoom: 0.2,
    });
    expect(mockNativeView.props).not.toHaveProperty('autofocus');
    expect(onReady).toHaveBeenCalled();
  });

  test.each([
    [{ uri: 'file:///cache/Camera/1.jpg' }, 'file:///cache/Camera/1.jpg'],
    [{ width: 4032 }, undefined],
    [undefined, undefined],
  ])('an unprocessed capture that resolves to %j gives %s', async (picture, expectedUri) => {
    const { camera } = await mountPreview(os);
    mockNativeView.takePictureAsync.mockResolvedValue(picture);

    expect(await camera.takePicture()).toBe(expectedUri);
    expect(mockNativeView.takePictureAsync).toHaveBeenLastCalledWith({ skipProcessing: true });
  });
});

test('a 200 MP Android camera restarts at its largest 4:3 size within the limit', async () => {
  const { onReady } = await mountPreview('android', [
    '16320x12240',
    '9248x5204',
    '4080x3060',
    '8000x6000',
  ]);

  expect(mockNativeView.props.pictureSize).toBe('8000x6000');
  expect(onReady).not.toHaveBeenCalled();
});
