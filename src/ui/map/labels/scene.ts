import type {
  Boundaries,
  Division,
  Dong,
  Language,
  Territory,
} from '../../../core/boundaries/pack';
import type {LonLat} from '../../../core/geo';
import type {Coverage} from '../../../core/progress/coverage';
import type {Size, Viewport} from '../camera';
import {halfZoom} from '../zooms';
import type {Board} from './board';
import type {Face} from './label';

/** All that the choice of names depends on. */
export type Scene = {
  boundaries: Boundaries;
  coverage: Coverage;
  language: Language;
  viewport: Viewport;
  focus: Territory | null;
  /** Named before any other: the selected dong, the next one. */
  featured: Dong[];
  /** No name may cover these. */
  marks: LonLat[];
};

export function territoryFace(
  {coverage, language}: Scene,
  territory: Territory,
  kind: Face['kind'],
  length: 'full' | 'short',
): Face {
  const count = coverage.countIn(territory);
  const finished = coverage.isFinished(territory) ? 'finished' : 'started';
  return {
    kind,
    text: territory.names[language][length],
    count: `${count}/${territory.dongCount}`,
    progress: count ? finished : undefined,
  };
}

/** Rough shapes are enough to find a spot in, and much quicker. */
const ROUGHNESS = 3;

/** Where a division's name may stand: at its centre, or elsewhere within its visible part. */
export function spotsOf(
  {boundaries, viewport}: Scene,
  board: Board,
  division: Division,
) {
  const areas = boundaries.areas[division.level];
  return {
    centre: () => [board.pointOf(division.centre)],
    within: (name: Size) =>
      board.spotsWithin(
        areas.sheet(halfZoom(viewport.camera.zoom) - ROUGHNESS),
        division.area,
        areas.box(division.area),
        name,
      ),
  };
}
