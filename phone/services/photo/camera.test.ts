import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { expect, test, vi } from 'vitest';
import { takePhoto } from './camera';

vi.mock('expo-image-manipulator', () => ({}));
vi.mock('expo-image-picker', () => ({
  launchCameraAsync: vi.fn(async () => ({ canceled: true, assets: null })),
  requestCameraPermissionsAsync: vi.fn(),
}));

// A browser always grants the camera, so no browser test reaches this.
test('the camera stays shut until it is allowed', async () => {
  vi.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false } as any);
  expect(await takePhoto()).toBe('denied');
  expect(launchCameraAsync).not.toHaveBeenCalled();

  vi.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as any);
  expect(await takePhoto()).toBe('cancelled');
});
