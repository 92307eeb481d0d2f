import type { Feature } from '../feature.ts';
import { commands } from './commands.ts';
import { feeds } from './feeds.ts';
import { geoNames, naturalResources, statisticsCanada } from './formats/sources.ts';
import { rehearse } from './rehearse.ts';
import { report } from './report.ts';
import { routes } from './routes.ts';
import { lookupSettings } from './settings.ts';

export const lookup: Feature = {
  catalogue: { sources: [statisticsCanada, geoNames, naturalResources] },
  settings: [lookupSettings],
  feeds,
  routes,
  commands,
  report,
  rehearse,
};
