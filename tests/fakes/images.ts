import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import {files} from './fileSystem';

// An image here is a text file that holds its size, such as "4000x3000 exif".

function writeTemporary(folder, content) {
  fs.mkdirSync(`${files.root}/cache/${folder}`, {recursive: true});
  const uri = `${files.root}/cache/${folder}/${randomUUID()}.jpg`;
  fs.writeFileSync(uri, content);
  return uri;
}

const FRESH = {
  picks: [],
  isCameraAllowed: true,
  /**
   * What Android does to the app behind the picker: 'destroyed' leaves a pending
   * result, and 'killed' only the camera's file.
   */
  fate: null,
  pending: null,
  /** Awaited before each image is decoded. */
  beforeDecoding: async () => {},
};

export const album = {...FRESH};
export const resetAlbum = () => Object.assign(album, FRESH);

const copyPicks = () => ({
  assets: album.picks.map(image => ({
    uri: writeTemporary('ImagePicker', image),
    mimeType: image.includes('transparent') ? 'image/png' : 'image/jpeg',
  })),
});

async function pick(isCamera) {
  if (!album.fate) return copyPicks();
  // The camera writes straight to the app's cache. A library is copied on request.
  const shot = isCamera && copyPicks();
  if (album.fate === 'destroyed') album.pending = () => shot || copyPicks();
  return new Promise(() => {});
}

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({granted: album.isCameraAllowed}),
  launchCameraAsync: () => pick(true),
  launchImageLibraryAsync: () => pick(false),
  async getPendingResultAsync() {
    const {pending} = album;
    album.pending = null;
    return pending?.() ?? null;
  },
};

function manipulate(uri) {
  let [width, height] = fs.readFileSync(uri, 'utf8').split(/\D/).map(Number);
  return {
    release() {},
    resize(size) {
      const scale = size.width ? size.width / width : size.height / height;
      [width, height] = [width * scale, height * scale];
      return this;
    },
    async renderAsync() {
      await album.beforeDecoding();
      if (!width) throw new Error('Could not decode the image');
      const saveAsync = async () => ({
        uri: writeTemporary('ImageManipulator', `${width}x${height}`),
      });
      return {width, height, saveAsync, release() {}};
    },
  };
}

export const imageManipulator = {
  ImageManipulator: {manipulate},
  SaveFormat: {JPEG: 'jpeg', PNG: 'png'},
};
