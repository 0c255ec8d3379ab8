import {CLOSE_ZOOM, DISTRICT_ZOOM} from '../zooms';
import {createBoard} from './board';
import {placeCloseLabels} from './closeLabels';
import {placeDistrictLabels, placeProvinceLabels} from './farLabels';
import type {Label} from './label';
import type {Scene} from './scene';

/** The names that have room in this view, the most wanted first. */
export function chooseLabels(scene: Scene): Label[] {
  const board = createBoard(scene.viewport, scene.marks);
  const {zoom} = scene.viewport.camera;
  if (zoom >= CLOSE_ZOOM) placeCloseLabels(scene, board);
  else if (zoom >= DISTRICT_ZOOM) placeDistrictLabels(scene, board);
  else placeProvinceLabels(scene, board);
  return board.labels;
}
