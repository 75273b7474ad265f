import type { ChosenPhoto, Photos } from './types';

const nothingToRemove = (): Promise<void> => Promise.resolve();

const base64Of = (file: File): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^[^,]*,?/, ''));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });

const asChosen = (file: File): ChosenPhoto => ({
  name: file.name,
  size: file.size,
  read: () => base64Of(file),
  release: nothingToRemove,
});

export const photos: Photos = {
  sources: ['library'],
  choose(_, take) {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', multiple: true, hidden: true });
    input.oncancel = () => input.remove();
    input.onchange = () => {
      input.remove();
      take(Promise.resolve(Array.from(input.files ?? [], asChosen)));
    };
    document.body.append(input);
    input.click();
  },
  discardCopies: nothingToRemove,
};
