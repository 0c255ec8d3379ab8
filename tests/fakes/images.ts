import fs from 'node:fs';
import {files} from './fileSystem';

// An image here is a text file that holds its size, such as "4000x3000 exif".

function writeTemporary(folder, content) {
  fs.mkdirSync(`${files.root}/cache/${folder}`, {recursive: true});
  const uri = `${fs.mkdtempSync(`${files.root}/cache/${folder}/`)}/image`;
  fs.writeFileSync(uri, content);
  return uri;
}

export const album = {picks: [], isCameraAllowed: true};

const pick = async () => ({
  assets: album.picks.map(image => ({
    uri: writeTemporary('ImagePicker', image),
  })),
});

export const imagePicker = {
  requestCameraPermissionsAsync: async () => ({granted: album.isCameraAllowed}),
  launchCameraAsync: pick,
  launchImageLibraryAsync: pick,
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
  SaveFormat: {JPEG: 'jpeg'},
};
