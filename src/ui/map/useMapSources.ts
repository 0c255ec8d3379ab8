import {useMemo} from 'react';
import type {Boundaries, Dong} from '../../core/boundaries/pack';
import type {LonLat} from '../../core/geo';
import {EMPTY_ROUTE, type Route} from '../lib/route';
import type {CanvasProps} from './canvas';
import {
  districtFeatures,
  dongFeatures,
  dotFeatures,
  provinceFeatures,
  routeFeatures,
  selectionFeatures,
  walkerFeatures,
} from './features';
import type {Regions} from './regions';

export type MapContent = {
  visited: ReadonlySet<Dong>;
  /** Dongs to mark as new. */
  fresh?: readonly Dong[];
  selected?: Dong | null;
  route?: Route;
  walker?: LonLat | null;
};

const NONE: Dong[] = [];

/** Each source is rebuilt only when what it draws has changed. */
export function useMapSources(
  boundaries: Boundaries,
  {province, district, dong}: Regions,
  {visited, fresh = NONE, selected, route = EMPTY_ROUTE, walker}: MapContent,
): CanvasProps['sources'] {
  return {
    provinces: useMemo(
      () => provinceFeatures(boundaries, province),
      [boundaries, province],
    ),
    districts: useMemo(
      () => districtFeatures(boundaries, district),
      [boundaries, district],
    ),
    dongs: useMemo(
      () => dongFeatures(boundaries, dong, {visited, fresh}),
      [boundaries, dong, visited, fresh],
    ),
    selection: useMemo(
      () => selectionFeatures(boundaries, selected),
      [boundaries, selected],
    ),
    dots: useMemo(() => dotFeatures({visited, fresh}), [visited, fresh]),
    route: useMemo(() => routeFeatures(route.settled), [route.settled]),
    routeTail: useMemo(() => routeFeatures(route.tail), [route.tail]),
    walker: useMemo(() => walkerFeatures(walker), [walker]),
  };
}
