import type {Boundaries} from '../../core/boundaries/pack';
import type {LonLat} from '../../core/geo';

type Island = {
  name: string;
  at: LonLat;
  isSpeck?: boolean;
  isNamedAbove?: boolean;
};

const ISLANDS: Island[] = [
  {name: '백령도', at: [124.68, 37.95], isNamedAbove: true},
  {name: '울릉도', at: [130.87, 37.5], isNamedAbove: true},
  // Too small for any overview to keep, so it is drawn as a mark.
  {name: '독도', at: [131.8654, 37.2417], isSpeck: true},
];

/** The remote islands that a map of the whole country must not lose. */
export const remoteIslands = (boundaries: Boundaries) =>
  ISLANDS.filter(({at}) => boundaries.isNearKorea(...at));
