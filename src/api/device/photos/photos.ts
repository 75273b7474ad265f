import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { launchCamera, launchImageLibrary, type Asset } from 'react-native-image-picker';
import { UserError } from '../../../shared/errors';
import { strings } from '../../../shared/strings';
import type { ChosenPhoto, Photos, PhotoSource } from './types';

// The page's own file input would open only for a tap inside the page.

/** Where the library leaves its copies. Android makes two of a chosen photo, and reports one. */
const COPIES =
  Platform.OS === 'ios'
    ? { folder: `${Dirs.LibraryDir}/../tmp`, name: /^[\dA-F-]{36}\.(jpg|png|gif)$/ }
    : { folder: Dirs.CacheDir, name: /^rn_image_picker_lib_temp_/ };

// No size is asked for, as the library would decode a picture of any size to make it smaller.
// `compatible` turns HEIC into JPEG on both systems.
const OPTIONS = { mediaType: 'photo', assetRepresentationMode: 'compatible' } as const;

async function discardCopies(): Promise<void> {
  for (const name of await FileSystem.ls(COPIES.folder)) {
    if (COPIES.name.test(name)) await FileSystem.unlink(`${COPIES.folder}/${name}`);
  }
}

function asChosen({ uri = '', fileSize = 0 }: Asset): ChosenPhoto {
  return {
    name: '',
    size: fileSize,
    // iOS gives the place of a copy even if iCloud was out of reach, or there was no room for it.
    read: () =>
      FileSystem.readFile(uri, 'base64').catch((cause: unknown) => {
        throw new UserError(strings.pictures.notHandedOver, { cause });
      }),
    release: discardCopies,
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
