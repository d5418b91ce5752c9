import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

const JPEG_QUALITY = 0.6;

export async function takePhoto(): Promise<Photo | 'denied' | 'cancelled'> {
  if (!(await requestCameraPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
  return assets?.[0] ?? 'cancelled';
}

/** The address of an upright JPEG copy, small enough for a poor signal. */
export async function shrink({ uri, width, height }: Photo, longSide: number): Promise<string> {
  const editing = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longSide)
    editing.resize(width > height ? { width: longSide } : { height: longSide });
  const image = await editing.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  editing.release();
  image.release();
  return saved.uri;
}
