import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { Photos } from './interfaces';

/** Enough to read an ID card, and far below the server's limit as a JPEG. */
const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.8;

export const photos: Photos = {
  async pickFromGallery() {
    // The system's picker needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0] ? photos.shrink(assets[0].uri) : null;
  },

  async shrink(source) {
    const context = ImageManipulator.manipulate(source);
    try {
      const { width, height } = await context.renderAsync();
      if (Math.max(width, height) > LONGEST_SIDE) {
        context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
      }
      const image = await context.renderAsync();
      const { uri, base64 } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
        base64: true,
      });
      if (!base64) throw new Error('The photo could not be encoded');
      return { uri, base64 };
    } finally {
      context.release();
    }
  },
};
