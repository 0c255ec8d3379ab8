import path from 'node:path';
import {projectPath} from '../lib/files';
import type {PackOptions} from './ensurePack';

export const PACK_FILE = projectPath('assets/generated/dongs.pack');

/** The edition that the app ships. docs/boundaries.md says how to change it. */
const SHARED_FILE = '../shared/boundaries/dongs-20260701.geojson';
const PUBLISHED = {
  url: 'https://raw.githubusercontent.com/vuski/admdongkor/7360288277dfd12d74e54b959c59bdd66f852e3a/ver20260701/HangJeongDong_ver20260701.geojson',
  sha256: 'c01ef44a0eb00978662ba7a6240ccb1da287fb52abd85104a1758969d391132f',
};

export function projectPackOptions(): PackOptions {
  return {
    namedFile: process.env.BOUNDARY_SOURCE,
    sharedFile: projectPath(SHARED_FILE),
    cacheDir: projectPath(path.join('.cache', 'boundaries')),
    published: PUBLISHED,
    mayDownload: !process.env.EXPO_OFFLINE,
    isForStore: process.env.APP_VARIANT === 'production',
    packFile: PACK_FILE,
    log: message => console.error(message),
  };
}
