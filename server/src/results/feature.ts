import { maps } from '../catalogue/maps.ts';
import type { Feature } from '../feature.ts';
import { electionFeeds } from './feeds.ts';
import { publishElections, publishNames } from './publish.ts';
import { resultsRoutes } from './routes.ts';

export const results: Feature = {
  catalogue: { maps },
  feeds: electionFeeds,
  publishers: [publishElections, publishNames],
  routes: resultsRoutes,
};
