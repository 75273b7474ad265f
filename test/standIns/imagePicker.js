// The system's camera and photo library, with the copies that the native code leaves behind.
import { Platform } from 'react-native';
import { device } from './files';

/** What the learner does next: `photos` to hand over, an `errorCode`, or neither to cancel. */
export const picker = { photos: [], errorCode: undefined, launches: [], slow: undefined };

let copies = 0;

function copy(bytes) {
  const path =
    Platform.OS === 'ios'
      ? `/my tmp/${++copies}.jpg`
      : `/cache/rn_image_picker_lib_temp_${++copies}.jpg`;
  device.files.set(path, bytes);
  return `file://${encodeURI(path)}`;
}

const launch = source => async options => {
  picker.launches.push({ source, ...options });
  await picker.slow;
  if (picker.errorCode) return { errorCode: picker.errorCode };
  const limit = source === 'camera' ? 1 : (options.selectionLimit ?? 1) || Infinity;
  const assets = picker.photos.slice(0, limit).map(({ bytes, size = bytes.length }) => {
    // Android copies a photo again as it looks up its original path, and never tells where to.
    if (Platform.OS === 'android' && source === 'library') copy(bytes);
    return { uri: copy(bytes), fileSize: size };
  });
  return assets.length > 0 ? { assets } : { didCancel: true };
};

export const launchCamera = launch('camera');
export const launchImageLibrary = launch('library');
