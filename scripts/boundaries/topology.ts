import polylabel from 'polylabel';
import {feature, merge} from 'topojson-client';
import {topology} from 'topojson-server';
import {presimplify, simplify} from 'topojson-simplify';
import type {MultiPolygon, Topology} from 'topojson-specification';
import type {Shape} from '../../src/core/boundaries/areas';
import {UNITS_PER_DEGREE} from '../../src/core/boundaries/format';
import type {LonLat} from '../../src/core/geo';

// Everything here is in the pack's integer units.

const METRES_PER_UNIT = 0.1;

/** Areas whose rings are lists of shared arcs. */
export type Mesh = {topology: Topology; areas: MultiPolygon[]};

/** Snaps a shape to the pack's grid and winds it as GeoJSON asks. */
export function snapToGrid(shape: Shape): Shape {
  return shape.map(rings =>
    rings.map((ring, position) => {
      const snapped = ring.map(([lon, lat]): LonLat => [
        Math.round(lon * UNITS_PER_DEGREE),
        Math.round(lat * UNITS_PER_DEGREE),
      ]);
      const isOuter = position === 0;
      return signedArea(snapped) > 0 === isOuter ? snapped : snapped.reverse();
    }),
  );
}

export function toMesh(shapes: Shape[]): Mesh {
  const built = topology(
    Object.fromEntries(
      shapes.map((coordinates, area) => [
        area,
        {type: 'MultiPolygon' as const, coordinates},
      ]),
    ),
  );
  return {
    topology: built,
    areas: Object.values(built.objects) as MultiPolygon[],
  };
}

/** Joins the areas of each group into one shape. */
export function dissolve(mesh: Mesh, groups: number[][]): Shape[] {
  return groups.map(
    group =>
      merge(
        mesh.topology,
        group.map(area => mesh.areas[area]!),
      ).coordinates as Shape,
  );
}

/**
 * Drops bends, islets and holes smaller than a square of the given side, in
 * the same way on both sides of each border.
 */
export function generalise(shapes: Shape[], sideM: number): Shape[] {
  const minArea = (sideM / METRES_PER_UNIT) ** 2;
  const mesh = toMesh(shapes);
  const simple = simplify(
    presimplify(mesh.topology as Parameters<typeof presimplify>[0]),
    minArea,
  );
  const isVisible = (ring: LonLat[]) => Math.abs(signedArea(ring)) >= minArea;

  return mesh.areas.map((area, index) => {
    const kept = (feature(simple, area).geometry.coordinates as Shape)
      .filter(rings => isVisible(rings[0]!))
      .map(rings => rings.filter(isVisible));
    return kept.length ? kept : shapes[index]!;
  });
}

/** The point of the shape's largest part that is farthest from its edge. */
export function innerPoint(shape: Shape): LonLat {
  const size = (rings: LonLat[][]) => Math.abs(signedArea(rings[0]!));
  const largest = shape.reduce((a, b) => (size(b) > size(a) ? b : a));
  const [x, y] = polylabel(largest, Math.sqrt(size(largest)) / 50);
  return [Math.round(x), Math.round(y)];
}

function signedArea(ring: LonLat[]): number {
  const [x, y] = ring[0]!;
  let twice = 0;
  for (let i = 1; i < ring.length; i++) {
    const a = ring[i - 1]!;
    const b = ring[i]!;
    twice += (a[0] - x) * (b[1] - y) - (b[0] - x) * (a[1] - y);
  }
  return twice / 2;
}
