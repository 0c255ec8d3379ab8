import {Directory, File, Paths} from 'expo-file-system';
import {removeIfPresent} from '../files';
import type {PhotoStore} from './types';

/** Where expo-image-picker and expo-image-manipulator put their results. */
const TEMPORARY_FOLDERS = ['ImagePicker', 'ImageManipulator'];

const folder = () => new Directory(Paths.document, 'photos');
const fileOf = (fileName: string) => new File(folder(), fileName);

export const photoStore: PhotoStore = {
  async keep(temporaryUri, fileName) {
    folder().create({idempotent: true});
    await new File(temporaryUri).move(fileOf(fileName));
  },
  uriOf: async fileName => fileOf(fileName).uri,
  remove: async fileName => removeIfPresent(fileOf(fileName)),
  clear: async () => removeIfPresent(folder()),
  async clearTemporary() {
    for (const name of TEMPORARY_FOLDERS) {
      removeIfPresent(new Directory(Paths.cache, name));
    }
  },
};
