import { ByElectionDay, MunicipalGuide, MunicipalVote } from '../model/municipal.ts';
import { defineResource } from './document.ts';

export const municipalVotesResource = defineResource(
  'municipalVotes',
  'Municipal votes with their candidates, by province, municipality and day',
  MunicipalVote.array(),
);
export const municipalByElectionsResource = defineResource(
  'municipalByElections',
  'How many municipal by-elections are to come, by province and day; those settled without a vote are left out',
  ByElectionDay.array(),
);
export const municipalGuideResource = defineResource(
  'municipalGuide',
  "Each province's next general municipal election, and where to report a missing vote",
  MunicipalGuide,
);
