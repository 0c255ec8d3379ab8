import fs from 'node:fs';
import path from 'node:path';
import {sha256, writeAtomically} from '../lib/files';

const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

export type SourceOptions = {
  /** `BOUNDARY_SOURCE`. */
  namedFile?: string;
  sharedFile: string;
  cacheDir: string;
  published: {url: string; sha256: string};
  mayDownload: boolean;
  /** The shared file is a reconstruction, which a store release must not use. */
  isForStore: boolean;
  log: (message: string) => void;
};

/** The path of the best source that can be had, or null if there is none. */
export async function findSource(
  options: SourceOptions,
): Promise<string | null> {
  const {namedFile, sharedFile, cacheDir, published, log} = options;
  if (namedFile) {
    if (fs.existsSync(namedFile)) return path.resolve(namedFile);
    throw new Error(`BOUNDARY_SOURCE names a missing file: ${namedFile}`);
  }
  if (!options.isForStore && fs.existsSync(sharedFile)) return sharedFile;

  const cachedFile = path.join(cacheDir, path.basename(published.url));
  if (fs.existsSync(cachedFile)) {
    if (sha256(fs.readFileSync(cachedFile)) === published.sha256) {
      return cachedFile;
    }
    log(`Ignoring ${cachedFile}: it has a bad hash.`);
  }
  if (!options.mayDownload) return null;

  log(`Downloading the dong boundaries from ${published.url}`);
  const bytes = await download(published.url).catch((error: Error) => {
    log(`The download failed: ${error.message}`);
  });
  if (!bytes) return null;
  if (sha256(bytes) !== published.sha256) {
    throw new Error(
      `The download has a bad hash: SHA-256 ${sha256(bytes)}, expected ${published.sha256}.`,
    );
  }
  writeAtomically(cachedFile, bytes);
  return cachedFile;
}

async function download(url: string) {
  const response = await fetch(url, {
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`HTTP ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
