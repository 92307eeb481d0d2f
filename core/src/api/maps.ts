import { Boundaries, Drawing, MapInfo } from '../map/model.ts';
import { defineResource } from './document.ts';

export const mapsResource = defineResource('maps', 'The maps whose shapes are published', MapInfo.array());
export const drawingResource = defineResource(
  'maps/{id}/drawing',
  "A map's shapes for drawing; the id is its `file` in /v1/maps",
  Drawing,
);
export const boundariesResource = defineResource(
  'maps/{id}/boundaries',
  "A current map's shapes for finding the riding of a point; the id is its `file` in /v1/maps",
  Boundaries,
);
