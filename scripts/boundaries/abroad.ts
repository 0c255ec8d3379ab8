import {bboxClip} from '@turf/bbox-clip';
import {polygon} from '@turf/helpers';
import type {FeatureCollection, MultiPolygon} from 'geojson';
import fs from 'node:fs';
import {feature} from 'topojson-client';
import type {Topology} from 'topojson-specification';
import type {Shape} from '../../src/core/boundaries/areas';
import {SURROUNDINGS} from '../../src/core/boundaries/format';
import type {LonLat} from '../../src/core/geo';
import {projectPath} from '../lib/files';

const ATLAS = 'node_modules/world-atlas/countries-50m.json';
const NEIGHBOURS = ['North Korea', 'Japan', 'China', 'Russia'];
/** The atlas is rough, so the north is drawn a little under our land, with no gap between. */
const OVERLAP_DEGREES = 0.06;

/** The land around South Korea from Natural Earth, one shape an island. */
export function landAbroad(): Shape[] {
  const atlas = JSON.parse(
    fs.readFileSync(projectPath(ATLAS), 'utf8'),
  ) as Topology;
  const {features} = feature(
    atlas,
    atlas.objects.countries!,
  ) as FeatureCollection<MultiPolygon, {name: string}>;
  const shapeOf = (name: string) =>
    features.find(({properties}) => properties.name === name)!.geometry
      .coordinates as Shape;

  const border = new Set(shapeOf('South Korea').flat(2).map(String));
  const overlapped = ([lon, lat]: LonLat) =>
    border.has(String([lon, lat])) ? [lon, lat - OVERLAP_DEGREES] : [lon, lat];

  return (
    NEIGHBOURS.flatMap(shapeOf)
      // Siberia runs past the antimeridian.
      .map(([coast]) =>
        coast!.map(([lon, lat]): LonLat => [(lon + 360) % 360, lat]),
      )
      .map(coast => bboxClip(polygon([coast.map(overlapped)]), SURROUNDINGS))
      .map(({geometry}) => [geometry.coordinates] as Shape)
      .filter(([rings]) => rings!.length > 0)
  );
}
