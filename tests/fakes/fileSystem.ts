import fs from 'node:fs';
import path from 'node:path';

// The part of expo-file-system that the app uses, over real folders.

export const files = {root: '', pickedFolder: null, bytesLeft: Infinity};

class Entry {
  constructor(...parts) {
    this.uri = path.join(...parts.map(part => part.uri ?? part));
  }
  get name() {
    return path.basename(this.uri);
  }
  get exists() {
    return fs.existsSync(this.uri);
  }
  delete() {
    fs.rmSync(this.uri, {recursive: true});
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (files.pickedFolder) return new Directory(files.pickedFolder);
    throw new Error('The file picker was cancelled by the user');
  }
  create({idempotent}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.uri);
  }
  list() {
    return fs.readdirSync(this.uri).map(name => new File(this, name));
  }
}

export class File extends Entry {
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.uri));
  }
  create({intermediates}) {
    if (intermediates) fs.mkdirSync(path.dirname(this.uri), {recursive: true});
    fs.writeFileSync(this.uri, '', {flag: 'wx'});
  }
  open() {
    return {
      writeBytes: bytes => {
        files.bytesLeft -= bytes.length;
        if (files.bytesLeft < 0) throw new Error('No space left on device');
        fs.appendFileSync(this.uri, bytes);
      },
      close() {},
    };
  }
  async copy(folder) {
    fs.copyFileSync(this.uri, path.join(folder.uri, this.name));
  }
  async move(target) {
    fs.renameSync(this.uri, target.uri);
  }
}

export const Paths = {
  get document() {
    return new Directory(files.root, 'documents');
  },
  get cache() {
    return new Directory(files.root, 'cache');
  },
};
