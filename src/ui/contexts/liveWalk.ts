import {createContext, use} from 'react';
import {createStore, useStore} from 'zustand';
import type {Clock} from '../../core/clock';
import type {LonLat} from '../../core/geo';
import type {OpenWalk} from '../../core/recording/openWalk';
import type {RecorderUpdate} from '../../core/recording/recorder';
import {EMPTY_ROUTE, extendRoute, routeEnd, type Route} from '../lib/route';
import type {Reception} from '../lib/signal';

type LiveWalk = {
  walk: OpenWalk | null;
  route: Route;
  /** The last believable position, which during a ride is off the route. */
  position: LonLat | null;
  reception: Reception;
  hasUnsavedFixes: boolean;
};

const NO_WALK: LiveWalk = {
  walk: null,
  route: EMPTY_ROUTE,
  position: null,
  reception: {accuracyM: null, at: 0},
  hasUnsavedFixes: false,
};

export function createLiveWalkStore(clock: Clock) {
  const store = createStore(() => NO_WALK);

  function apply({walk, route: points, fix, hasUnsavedFixes}: RecorderUpdate) {
    if (!walk) return store.setState(NO_WALK);
    const before = store.getState();
    const route = extendRoute(before.route, points);
    const {anchor} = walk.rules;
    const hasMoved = anchor && anchor.t !== before.walk?.rules.anchor?.t;
    const isNews = fix !== null || walk.state !== before.walk?.state;
    store.setState({
      walk,
      route,
      hasUnsavedFixes,
      position: hasMoved
        ? [anchor.lon, anchor.lat]
        : (before.position ?? routeEnd(route) ?? null),
      reception: isNews
        ? {accuracyM: fix?.accuracyM ?? null, at: clock.now()}
        : before.reception,
    });
  }

  return {store, apply};
}

export type LiveWalkStore = ReturnType<typeof createLiveWalkStore>['store'];

export const LiveWalkContext = createContext<LiveWalkStore | null>(null);

export function useLiveWalk<T>(select: (live: LiveWalk) => T): T {
  const store = use(LiveWalkContext);
  if (!store) throw new Error('useLiveWalk needs a LiveWalkContext');
  return useStore(store, select);
}
