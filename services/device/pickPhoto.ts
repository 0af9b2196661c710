import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import type { PickPhoto } from '../runtime/photos';

const SIDE_PX = 384;

export const pickPhoto: PickPhoto = async () => {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  if (!asset) return 'cancelled';

  const { uri, width, height } = asset;
  const side = Math.min(width, height);
  const square = {
    originX: Math.floor((width - side) / 2),
    originY: Math.floor((height - side) / 2),
    width: side,
    height: side,
  };
  const image = await ImageManipulator.manipulate(uri)
    .crop(square)
    .resize({ width: Math.min(side, SIDE_PX) })
    .renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
};
