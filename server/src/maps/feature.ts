import { publishTranspositions, transpositionRoutes } from '../comparison/publish.ts';
import { transpositionFeeds, transpositionFormat } from '../comparison/transposition-format.ts';
import type { Feature } from '../feature.ts';
import { commands, report } from './commands.ts';
import { mapFeeds } from './feeds.ts';
import { coastlineFormat } from './formats.ts';
import { publishMaps } from './publish.ts';
import { rehearse } from './rehearse.ts';
import { mapRoutes } from './routes.ts';
import { mapSettings } from './settings.ts';

export const maps: Feature = {
  settings: [mapSettings],
  formats: [coastlineFormat(), transpositionFormat],
  feeds: (tracker) => [...mapFeeds(tracker), ...transpositionFeeds(tracker)],
  publishers: [publishMaps, publishTranspositions],
  routes(api, tracker) {
    mapRoutes(api, tracker);
    transpositionRoutes(api, tracker);
  },
  commands,
  report,
  rehearse,
};
