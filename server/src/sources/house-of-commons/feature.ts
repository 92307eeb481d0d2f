import { petitionListResource, petitionsResource, standingsResource } from '@election-tracker/core/api/house';
import { serveResource } from '../../api/resource-route.ts';
import type { Feature } from '../../feature.ts';
import { REHEARSAL_SITE } from '../../rehearsal/world.ts';
import { houseSite } from './imitation.ts';
import { inventPetitions, inventSeats } from './invented.ts';
import { petitionListFormat } from './petition-list.ts';
import { petitionPageFormat } from './petition-page.ts';
import { publishPetitions } from './petitions.ts';
import { petitionsFeed } from './petitions-feed.ts';
import { houseSources, sources } from './site.ts';
import { publishStandings } from './standings.ts';
import { standingsFeed } from './standings-feed.ts';
import { constituenciesFormat, membersFormat, standingsFormat } from './standings-formats.ts';

const REHEARSAL_PETITIONS = 14;

export const houseOfCommons: Feature = {
  catalogue: { sources },
  formats: [standingsFormat, membersFormat, constituenciesFormat, petitionListFormat, petitionPageFormat],
  feeds: ({ catalogue }) =>
    [standingsFeed, petitionsFeed].filter(({ source }) => catalogue.sources.some(({ id }) => id === source)),
  publishers: [publishStandings, publishPetitions],
  routes(api, tracker) {
    serveResource(api, tracker, standingsResource, 'slow');
    serveResource(api, tracker, petitionsResource, 'slow');
    serveResource(api, tracker, petitionListResource, 'slow');
  },
  rehearse(world) {
    const [petitions, seats] = [inventPetitions(world, REHEARSAL_PETITIONS), inventSeats(world)];
    return {
      catalogue: { sources: houseSources(REHEARSAL_SITE, 'Rehearsal House', 'Chambre fictive') },
      site: houseSite({ petitions: () => petitions, seats: () => seats }),
    };
  },
};
