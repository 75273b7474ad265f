import { useRef, useState, type RefObject } from 'react';
import { photos, type ChosenPhoto, type PhotoSource } from '../../api/hooks/photos';
import type { RichTextEditorHandle } from '../../components/RichText/RichTextEditor';
import type { Addition } from '../../components/RichText/useAdditions';
import { inputProblem } from '../../models/files/limits';
import { toFailure } from '../../shared/failure';
import { strings } from '../../shared/strings';

type Editor = RefObject<RichTextEditorHandle | null>;

export interface Pictures {
  /** A picture is on its way into the body. */
  isAdding: boolean;
  /** While one is, this ends with the last of them, and gives whether all are in. */
  allAdded(): Promise<boolean> | undefined;
  track(addition: Addition): void;
  /** Gives `report` what went wrong, if anything did. */
  choose(source: PhotoSource, report: (problem: string | undefined) => void): void;
}

/** One by one, so that only one of them is in memory. */
async function addEach(editor: Editor, chosen: ChosenPhoto[]): Addition {
  const problems: string[] = [];
  let follows = false;
  for (const { name, size, read } of chosen) {
    const refuse = (cause: string): void =>
      void problems.push(strings.pictures.notAdded(name, cause));
    const tooLarge = inputProblem(size);
    if (tooLarge) refuse(tooLarge);
    if (tooLarge || !editor.current) continue;
    try {
      const base64 = await read();
      problems.push(...((await editor.current?.addPicture({ name, base64, follows })) ?? []));
      follows = true;
    } catch (error) {
      refuse(toFailure(error).message);
    }
  }
  for (const { release } of chosen) await release().catch(toFailure);
  return problems;
}

export function usePictures(editor: Editor): Pictures {
  const underWay = useRef(new Set<Addition>());
  const [isAdding, setIsAdding] = useState(false);

  function track(addition: Addition): void {
    underWay.current.add(addition);
    setIsAdding(true);
    addition.then(() => {
      underWay.current.delete(addition);
      setIsAdding(underWay.current.size > 0);
    });
  }

  function allAdded(): Promise<boolean> | undefined {
    if (underWay.current.size === 0) return;
    return Promise.all(underWay.current).then(
      problems => problems.flat().length === 0 && (allAdded() ?? true),
    );
  }

  function add(choice: Promise<ChosenPhoto[]>): Addition {
    return choice.then(
      chosen => {
        editor.current?.send({ type: 'focus' });
        return addEach(editor, chosen);
      },
      (error: unknown) => [toFailure(error).message],
    );
  }

  return {
    isAdding,
    allAdded,
    track,
    choose: (source, report) =>
      photos.choose(source, choice => {
        report(undefined);
        const addition = add(choice);
        track(addition);
        addition.then(problems => problems.length > 0 && report([...new Set(problems)].join(' ')));
      }),
  };
}
