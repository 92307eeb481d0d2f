import { maps } from '../catalogue/maps.ts';
import type { Feature } from '../feature.ts';
import { electionFeeds } from './feeds.ts';
import { incumbentsTable } from './incumbents-table.ts';
import { publishElections, publishNames } from './publish.ts';
import { resultsRoutes } from './routes.ts';

export const results: Feature = {
  catalogue: { maps },
  formats: [incumbentsTable],
  feeds: electionFeeds,
  publishers: [publishElections, publishNames],
  routes: resultsRoutes,
};
