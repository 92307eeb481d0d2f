import { pollsResource } from '@election-tracker/core/api/polls';
import { serveResource } from '../../api/resource-route.ts';
import type { Feature } from '../../feature.ts';
import { pollsTable } from './polls-table.ts';
import { pollSettings, pollsterSources, pollstersOf, sourceIdOf } from './pollsters.ts';
import { publishPolls } from './publish.ts';
import { rehearse } from './rehearse.ts';
import { releaseFeed, reportPolls } from './releases.ts';
import { wikipediaFeed, wikipediaFormat, wikipediaSource } from './wikipedia.ts';

export const polls: Feature = {
  catalogue: { sources: [wikipediaSource, ...pollsterSources] },
  settings: [pollSettings],
  formats: [pollsTable, wikipediaFormat],
  feeds({ catalogue, config }) {
    const listed = new Set([
      ...catalogue.sources.map(({ id }) => id),
      ...pollSettings.read(config).pollsters.map(sourceIdOf),
    ]);
    const releases = pollstersOf(config).flatMap((pollster) =>
      pollster.feed ? releaseFeed(pollster, pollster.feed) : [],
    );
    return [wikipediaFeed, ...releases].filter(({ source }) => listed.has(source));
  },
  publishers: [publishPolls],
  routes: (api, tracker) => serveResource(api, tracker, pollsResource, 'slow'),
  report: reportPolls,
  rehearse,
};
