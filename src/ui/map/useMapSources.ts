import {useMemo} from 'react';
import type {Boundaries, Dong, Territory} from '../../core/boundaries/pack';
import type {Route} from '../lib/route';
import type {CanvasProps} from './canvas';

import {
  countryFeatures,
  districtFeatures,
  dongFeatures,
  highlightFeatures,
} from './features/areas';
import {dotFeatures, type Fills} from './features/dots';
import {
  leaderFeatures,
  markFeatures,
  routeFeatures,
  type Marks,
} from './features/marks';
import {provinceOf} from './focus';
import type {Label} from './labels/label';
import type {Regions} from './regions';

type Content = Fills & {
  focus: Territory | null;
  selected?: Dong | null;
  next?: Dong | null;
  route: Route;
  marks: Marks;
  labels: Label[];
};

const NO_LEADERS = leaderFeatures([]);

/** Each source is rebuilt only when what it draws has changed. */
export function useMapSources(
  boundaries: Boundaries,
  {dots, district, dong}: Regions,
  {coverage, fresh, focus, selected, next, route, marks, labels}: Content,
): CanvasProps['sources'] {
  const province = provinceOf(focus);
  // A finished district has a border of its own.
  const outlined =
    focus?.level === 'district' && !coverage.isFinished(focus) ? focus : null;
  return {
    country: useMemo(
      () => countryFeatures(boundaries, coverage),
      [boundaries, coverage],
    ),
    districts: useMemo(
      () => districtFeatures(boundaries, district, coverage, province),
      [boundaries, district, coverage, province],
    ),
    dongs: useMemo(
      () => dongFeatures(boundaries, dong, {coverage, fresh}),
      [boundaries, dong, coverage, fresh],
    ),
    highlights: useMemo(
      () =>
        highlightFeatures(boundaries, dong, {
          next,
          selected,
          district: outlined,
        }),
      [boundaries, dong, next, selected, outlined],
    ),
    leaders: useMemo(
      () =>
        labels.some(({leader}) => leader) ? leaderFeatures(labels) : NO_LEADERS,
      [labels],
    ),
    dots: useMemo(
      () => dotFeatures(boundaries, dots, {coverage, fresh}),
      [boundaries, dots, coverage, fresh],
    ),
    route: useMemo(() => routeFeatures(route.settled), [route.settled]),
    routeTail: useMemo(() => routeFeatures(route.tail), [route.tail]),
    marks: useMemo(() => markFeatures(marks), [marks]),
  };
}
