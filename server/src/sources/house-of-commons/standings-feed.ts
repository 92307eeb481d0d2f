import { type Feed, fetchAndDeliver } from '../../ingest/feed.ts';
import { STANDINGS_SOURCE, siteOf } from './site.ts';
import { constituenciesFormat, membersFormat, standingsFormat } from './standings-formats.ts';

export const standingsFeed: Feed = {
  id: STANDINGS_SOURCE,
  source: STANDINGS_SOURCE,
  pace: () => 'hour',
  async run(run) {
    const site = siteOf(run.tracker.catalogue);
    const standings = await fetchAndDeliver(run, standingsFormat, `${site.standings}/XML`);
    // The other two files serve only to name vacant seats.
    if (!standings?.rows.some(({ partyId }) => partyId === null)) return;
    await fetchAndDeliver(run, membersFormat, `${site.members}/XML`);
    await fetchAndDeliver(run, constituenciesFormat, `${site.constituencies}/XML`);
  },
};
