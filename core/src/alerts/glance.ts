import { leadOf, shortlist, validVotes } from '../count/lead.ts';
import { shareTenths } from '../count/share.ts';
import type { Language } from '../model/basics.ts';
import type { Contest } from '../model/contest.ts';
import { NEUTRAL_COLOUR, type Party } from '../model/party.ts';
import { countText } from '../text/count.ts';
import { formatDateTime } from '../text/dates.ts';
import { figuresTime } from '../text/figures-time.ts';
import { formatCount, formatShare } from '../text/numbers.ts';
import { either, nameOf } from '../text/text.ts';
import { alertText } from './text.ts';

export interface Named {
  readonly nameEn: string;
  readonly nameFr: string;
}

/** A contest, with the authority that its figures come from. */
export interface Sourced {
  readonly contest: Contest;
  readonly source: Named;
}

export type Parties = readonly Pick<Party, 'id' | 'lettersEn' | 'lettersFr' | 'colour'>[];

export interface CandidateLine {
  readonly name: string;
  readonly letters: string;
  readonly colour: string;
  readonly votes: string;
  readonly share: string;
  /** The length of its bar, out of 1,000. */
  readonly tenths: number;
}

/** A contest in finished words, for places that cannot format: a notification, a widget, the Lock Screen. */
export interface Glance {
  readonly name: string;
  /** The outcome when there is one, else the stage. */
  readonly stage: string;
  readonly polls: string;
  /** "Margin: 12 votes", "Tied" or "No votes counted". */
  readonly margin: string;
  readonly candidates: readonly CandidateLine[];
  readonly asOf: string;
  readonly source: string;
}

/** One line of at most `most` characters: a push has 4 KB, and names come from outside. */
export function clip(text: string, most: number): string {
  const characters = [...text.replace(/[\p{Cc}\p{Cs}]+/gu, ' ').trim()];
  return characters.length > most ? `${characters.slice(0, most - 1).join('')}…` : characters.join('');
}

export function badgeOf(
  partyId: string,
  parties: Parties,
  language: Language,
): Pick<CandidateLine, 'letters' | 'colour'> {
  const party = parties.find(({ id }) => id === partyId);
  return {
    letters: clip(party ? either(language, party.lettersEn, party.lettersFr) : partyId, 8),
    colour: party?.colour ?? NEUTRAL_COLOUR,
  };
}

const moment = (instant: string, language: Language): string =>
  formatDateTime(instant, language, { short: true });

export const asOf = (instant: string, language: Language): string =>
  alertText[language].asOf(moment(instant, language));

export const sourceLine = (source: Named, language: Language): string =>
  countText[language].source(clip(nameOf(source, language), 60));

/** With at most `room` candidates, and none before there is a vote: their order would suggest a lead. */
export function glanceOf(
  { contest, source }: Sourced,
  parties: Parties,
  language: Language,
  room: number,
): Glance {
  const words = countText[language];
  const { candidates, outcome, pollsReported, pollsTotal } = contest;
  const lead = leadOf(candidates);
  const total = validVotes(candidates);
  const shown = lead.kind === 'noVotes' ? [] : shortlist(candidates, room).shown;
  return {
    name: clip(nameOf(contest, language), 80),
    stage: outcome ? words.outcome[outcome.kind] : words.stage[contest.stage],
    polls: pollsReported !== null && pollsTotal ? words.polls(pollsReported, pollsTotal) : '',
    margin: outcome && lead.kind === 'noVotes' ? '' : words.margin(lead),
    candidates: shown.map(({ name, partyId, votes }) => ({
      name: clip(name, 48),
      ...badgeOf(partyId, parties, language),
      votes: formatCount(votes, language),
      share: formatShare(votes, total, language),
      tenths: shareTenths(votes, total) ?? 0,
    })),
    asOf: figuresTime(contest, language, { asOf: alertText[language].asOf, moment, short: true }),
    source: contest.entered
      ? alertText[language].entered(clip(nameOf(source, language), 60))
      : sourceLine(source, language),
  };
}

export const joined = (...parts: readonly string[]): string => parts.filter(Boolean).join(' · ');
