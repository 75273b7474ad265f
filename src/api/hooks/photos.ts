export { photos } from '../device/photos/photos';
export type { ChosenPhoto, PhotoSource } from '../device/photos/types';
