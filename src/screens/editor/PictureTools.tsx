import Camera from 'lucide-react-native/icons/camera';
import Image from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { photos, type PhotoSource } from '../../api/hooks/photos';
import { Button, IconButton } from '../../components/controls/Button';
import { Field } from '../../components/controls/Field';
import type { Glyph } from '../../components/Icon';
import { Sheet } from '../../components/layout/Sheet';
import type { Command } from '../../components/RichText/protocol';
import { useColors } from '../../components/theme';
import { strings } from '../../shared/strings';
import { TOUCH_TARGET } from '../../shared/theme';
import { Strip } from './Strip';

const words = strings.pictures;
const GLYPHS: Record<PhotoSource, Glyph> = { camera: Camera, library: Images };
const MAX_DESCRIPTION_LENGTH = 500;

export function PictureButton(props: { isAdding: boolean; onPress(): void }): ReactNode {
  const { accent } = useColors();
  return props.isAdding ? (
    <ActivityIndicator aria-label={words.adding} color={accent} style={styles.waiting} />
  ) : (
    <IconButton once label={words.picture} glyph={Image} onPress={props.onPress} />
  );
}

/** It is no sheet, as iOS cannot open the camera while one is closing. */
export const PictureSources = ({
  onChoose,
}: {
  onChoose(source: PhotoSource): void;
}): ReactNode => (
  <Strip label={words.add}>
    {photos.sources.map(source => (
      <Button
        key={source}
        kind="quiet"
        label={words.sources[source]}
        glyph={GLYPHS[source]}
        onPress={() => onChoose(source)}
      />
    ))}
  </Strip>
);

interface Props {
  description: string;
  send(command: Command): void;
}

/** For the picture that is selected. */
export function PictureEdits({ description, send }: Props): ReactNode {
  const [typed, setTyped] = useState<string>();

  function close(command: Command): void {
    setTyped(undefined);
    // Once React has taken the sheet away, as it holds the focus.
    queueMicrotask(() => send(command));
  }
  const keep = (): void => close({ type: 'describePicture', description: typed?.trim() ?? '' });

  return (
    <>
      <Strip label={words.selected}>
        <Button kind="quiet" label={words.description} onPress={() => setTyped(description)} />
        <Button
          once
          kind="quiet"
          label={words.remove}
          onPress={() => send({ type: 'removePicture' })}
        />
      </Strip>
      {typed !== undefined && (
        <Sheet
          title={words.describe}
          message={words.descriptionHint}
          holdsInput={typed !== description}
          onClose={() => close({ type: 'focus' })}
        >
          <Field
            label={words.description}
            defaultValue={description}
            autoFocus
            maxLength={MAX_DESCRIPTION_LENGTH}
            enterKeyHint="done"
            onChangeText={setTyped}
            onSubmitEditing={keep}
          />
          <Button label={strings.done} onPress={keep} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ waiting: { width: TOUCH_TARGET } });
