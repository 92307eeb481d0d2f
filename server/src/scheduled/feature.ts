import { nextGeneralResource, scheduledVotesResource } from '@election-tracker/core/api/scheduled';
import { serveResource } from '../api/resource-route.ts';
import type { Feature } from '../feature.ts';
import { byElectionFeed } from './by-election-feed.ts';
import { candidatesPage } from './candidates-page.ts';
import { candidatesTable } from './candidates-table.ts';
import { publishScheduled } from './publish.ts';
import { rehearse } from './rehearse.ts';
import { reportCalendar } from './report.ts';
import { scheduledSettings } from './riding-names.ts';
import { watchFeeds } from './watch-feeds.ts';

export const scheduled: Feature = {
  settings: [scheduledSettings],
  formats: [candidatesPage, candidatesTable],
  feeds: (tracker) =>
    tracker.mode === 'replay' ? [] : [...byElectionFeed(tracker.catalogue), ...watchFeeds(tracker)],
  publishers: [publishScheduled],
  routes(api, tracker) {
    serveResource(api, tracker, scheduledVotesResource, 'slow');
    serveResource(api, tracker, nextGeneralResource, 'slow');
  },
  report: reportCalendar,
  rehearse,
};
