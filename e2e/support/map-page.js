// Plain JavaScript, since the app's files are type-checked under the app's settings alone.
import { Atlas } from '@election-tracker/core/map/atlas';
import { drawList } from '@election-tracker/core/map/draw-list';
import { paintCanvas } from '../../app/src/features/map/paint-canvas.ts';

window.mapKit = { Atlas, drawList, paintCanvas };
