import {metresBetween} from '../../src/core/geo';

/** The spec's invariants, and that all derived data equals a recompute from the points. */
export function expectConsistent({walks, dongVisits}, boundaries) {
  const visits = new Map();
  const faults = [];

  for (const walk of walks) {
    let distanceM = 0;
    let last;
    const newDongCodes = [];
    for (const point of walk.points) {
      const dong = point.accepted && boundaries.dongAt(point.lon, point.lat);
      if (point.dongCode !== (dong ? dong.code : null)) faults.push(point);
      if (!point.accepted) continue;
      if (point.accuracyM > 30 || point.segment < last?.segment) {
        faults.push(point);
      }
      if (last?.segment === point.segment) {
        const seconds = (Date.parse(point.t) - Date.parse(last.t)) / 1000;
        const metres = metresBetween(last, point);
        if (seconds > 120 || metres / seconds > 6.940001) faults.push(point);
        distanceM += metres;
      }
      last = point;
      if (dong && !visits.has(dong.code)) {
        newDongCodes.push(dong.code);
        visits.set(dong.code, {
          dongCode: dong.code,
          firstWalkId: walk.id,
          firstAt: point.t,
        });
      }
    }
    expect(walk.distanceM).toBeCloseTo(distanceM, 4);
    expect(walk.newDongCodes).toEqual(newDongCodes);
    expect(walk.activeSec).toBeGreaterThanOrEqual(0);
  }

  expect(faults).toEqual([]);
  expect(dongVisits).toEqual([...visits.values()]);
  expect(walks.filter(walk => walk.state !== 'ended').length).toBeLessThan(2);
}

/** Each ended walk's days sum to its totals, and hold its dongs. */
export async function expectDaysAddUp({rows}) {
  const walks = await rows(
    `SELECT distance_m AS metres, active_ms / 1000 AS seconds,
       (SELECT total(distance_m) FROM walk_days WHERE walk = key) AS dayMetres,
       (SELECT total(active_sec) FROM walk_days WHERE walk = key) AS daySeconds,
       (SELECT count(*) FROM walk_dongs WHERE walk = key) AS dongs,
       (SELECT count(DISTINCT value) FROM walk_days, json_each(dongs)
        WHERE walk = walks.key) AS dayDongs
     FROM walks WHERE state = 'ended'`,
  );
  for (const walk of walks) {
    expect(walk.dayMetres).toBeCloseTo(walk.metres, 6);
    expect(walk).toMatchObject({
      daySeconds: walk.seconds,
      dayDongs: walk.dongs,
    });
  }
}
