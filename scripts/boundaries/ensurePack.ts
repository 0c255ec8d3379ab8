import fs from 'node:fs';
import path from 'node:path';
import {projectPath, sha256, writeAtomically} from '../lib/files';
import {encodePack} from './encodePack';
import {findSource, type SourceOptions} from './findSource';
import {parseSource} from './parseSource';
import {standInDongs} from './standIn';

export type PackOptions = SourceOptions & {
  packFile: string;
};

/** What a pack was built from. `source` is null for the stand-in. */
type Stamp = {builder: string; source: string | null; pack: string};

const BUILDER = 'scripts/boundaries';

const HOW_TO_GET_DATA =
  'To get the real ones, run "npm run boundaries" online with EXPO_OFFLINE unset, or set BOUNDARY_SOURCE to the GeoJSON file.';

/**
 * Builds the pack if it is stale, and returns the source file that it found, if
 * any. A failure leaves the last good pack in place.
 */
export async function ensurePack(options: PackOptions): Promise<string | null> {
  const {packFile, log} = options;
  const sourceFile = await findSource(options);
  if (!sourceFile && options.isForStore) {
    throw new Error(
      "The store variant is built only from the publisher's boundaries. Build it online with EXPO_OFFLINE unset, or set BOUNDARY_SOURCE to the GeoJSON file.",
    );
  }
  const source = sourceFile && fingerprint(sourceFile);
  const builder = builderFingerprint();
  const stamp = readStamp(packFile);

  // With no source at hand, a real pack is still better than the stand-in.
  const isFresh =
    stamp?.builder === builder && (!source || stamp.source === source);
  const isStandIn = !(isFresh ? stamp.source : source);
  if (isStandIn) {
    log(`Using STAND-IN boundaries, a made-up grid. ${HOW_TO_GET_DATA}`);
  }
  if (isFresh) return sourceFile;

  log(`Building the boundary pack from ${sourceFile ?? 'the stand-in grid'}`);
  const pack = sourceFile ? packFromFile(sourceFile) : standInPack();
  writeAtomically(packFile, pack);
  writeAtomically(
    stampFile(packFile),
    JSON.stringify({builder, source, pack: sha256(pack)} satisfies Stamp),
  );
  return sourceFile;
}

export function standInPack(): Uint8Array {
  return encodePack(standInDongs(), {
    version: 'stand-in',
    edition: 'stand-in',
    isStandIn: true,
  });
}

function packFromFile(file: string): Uint8Array {
  const bytes = fs.readFileSync(file);
  const edition = sha256(bytes).slice(0, 16);
  const date = /(20\d\d)-?(\d\d)-?(\d\d)/.exec(path.basename(file));
  try {
    return encodePack(parseSource(bytes), {
      version: date ? date.slice(1).join('-') : edition,
      edition,
      isStandIn: false,
    });
  } catch (cause) {
    throw new Error(`Refusing ${file}: ${(cause as Error).message}`, {cause});
  }
}

const stampFile = (packFile: string) => `${packFile}.json`;

/** Null unless there is a pack, with a whole stamp that is its own. */
function readStamp(packFile: string): Stamp | null {
  try {
    const stamp = JSON.parse(
      fs.readFileSync(stampFile(packFile), 'utf8'),
    ) as Stamp;
    return stamp.pack === sha256(fs.readFileSync(packFile)) ? stamp : null;
  } catch {
    return null;
  }
}

function fingerprint(file: string): string {
  const {size, mtimeMs} = fs.statSync(file);
  return `${file} ${size} ${mtimeMs}`;
}

function builderFingerprint(): string {
  const files = [
    'src/core/boundaries/format.ts',
    ...fs
      .readdirSync(projectPath(BUILDER))
      .filter(name => !name.endsWith('.test.ts'))
      .map(name => `${BUILDER}/${name}`),
  ];
  return sha256(
    Buffer.concat(files.map(file => fs.readFileSync(projectPath(file)))),
  );
}
