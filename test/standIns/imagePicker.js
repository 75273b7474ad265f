// The system's camera and photo library, with the copies that the native code leaves behind.
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { device } from './files';

/**
 * What the learner does next: `photos` to hand over, an `errorCode`, or neither to cancel. A photo
 * without `bytes` is one that iOS could not fetch from iCloud.
 */
export const picker = { photos: [], errorCode: undefined, launches: [], slow: undefined };

function copy(bytes) {
  const path =
    Platform.OS === 'ios'
      ? `/tmp/${randomUUID().toUpperCase()}.jpg`
      : `/cache/rn_image_picker_lib_temp_${randomUUID()}.jpg`;
  if (bytes) device.files.set(path, bytes);
  return `file://${path}`;
}

const launch = source => async options => {
  picker.launches.push({ source, ...options });
  await picker.slow;
  if (picker.errorCode) return { errorCode: picker.errorCode };
  const limit = source === 'camera' ? 1 : (options.selectionLimit ?? 1) || Infinity;
  const assets = picker.photos.slice(0, limit).map(({ bytes, size = bytes?.length }) => {
    // Android copies a photo again as it looks up its original path, and never tells where to.
    if (Platform.OS === 'android' && source === 'library') copy(bytes);
    return { uri: copy(bytes), fileSize: size };
  });
  return assets.length > 0 ? { assets } : { didCancel: true };
};

export const launchCamera = launch('camera');
export const launchImageLibrary = launch('library');
