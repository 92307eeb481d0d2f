import { Petition, PetitionList } from '../model/petition.ts';
import { Standings } from '../model/standings.ts';
import { defineResource } from './document.ts';

export const standingsResource = defineResource(
  'standings',
  'Seats by party and vacancies in the House of Commons',
  Standings,
);
export const petitionsResource = defineResource(
  'petitions',
  'The e-petitions that are open for signature, most signed first',
  Petition.array(),
);
export const petitionListResource = defineResource(
  'petitionList',
  'When the list of petitions was read, and whether it is whole',
  PetitionList,
);
