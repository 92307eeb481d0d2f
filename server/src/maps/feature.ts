import type { Feature } from '../feature.ts';
import { publishMaps } from './publish.ts';
import { rehearse } from './rehearse.ts';
import { mapRoutes } from './routes.ts';
import { mapSettings } from './settings.ts';

export const maps: Feature = {
  settings: [mapSettings],
  publishers: [publishMaps],
  routes: mapRoutes,
  rehearse,
};
