import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary, type Asset } from 'react-native-image-picker';
import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import type { ChosenPhoto, Photos, PhotoSource } from './types';

// The page's own file input would open only for a tap inside the page.

/** Android's camera writes its original under this name, and each chosen photo is copied twice. */
const ANDROID_COPY = 'rn_image_picker_lib_temp_';

// No size is asked for, as the library would decode a picture of any size to make it smaller.
// `compatible` turns HEIC into JPEG on both systems.
const OPTIONS = { mediaType: 'photo', assetRepresentationMode: 'compatible' } as const;

async function discardCopies(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const name of await FileSystem.ls(Dirs.CacheDir)) {
    if (name.startsWith(ANDROID_COPY)) await FileSystem.unlink(`${Dirs.CacheDir}/${name}`);
  }
}

function asChosen({ uri = '', fileSize = 0 }: Asset): ChosenPhoto {
  const path = decodeURIComponent(uri.replace('file://', ''));
  return {
    name: '',
    size: fileSize,
    // iOS gives the place of a copy even if there was no room for it.
    read: () =>
      FileSystem.readFile(path, 'base64').catch((cause: unknown) => {
        throw new UserError(strings.failure.storage, { cause });
      }),
    async release() {
      await discardCopies();
      if (await FileSystem.exists(path)) await FileSystem.unlink(path);
    },
  };
}

async function ask(source: PhotoSource): Promise<ChosenPhoto[]> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await (source === 'camera'
    ? launchCamera(OPTIONS)
    : launchImageLibrary({ ...OPTIONS, selectionLimit: 0 }));
  if (!errorCode) return assets.map(asChosen);
  await discardCopies();
  const message =
    errorCode === 'camera_unavailable' ? strings.pictures.noCamera : strings.pictures.notHandedOver;
  throw new UserError(message, { cause: errorMessage });
}

export const photos: Photos = {
  sources: ['camera', 'library'],
  choose: (source, take) => take(ask(source)),
  discardCopies,
};
