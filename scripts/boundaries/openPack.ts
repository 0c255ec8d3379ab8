import fs from 'node:fs';
import {openBoundaries} from '../../src/core/boundaries/pack';
import {PACK_FILE} from './settings';

/** The pack that the app bundles, as last built. */
export const openPack = () => openBoundaries(fs.readFileSync(PACK_FILE));
