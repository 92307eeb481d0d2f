import type { MunicipalVote } from '../model/municipal.ts';
import { fold, matcher } from '../text/fold.ts';

export interface VoteMatch {
  readonly vote: MunicipalVote;
  /** The candidates whose names matched, when the municipality's did not. */
  readonly names: readonly string[];
}

const NO_NAMES: readonly string[] = [];
/** One or two letters start thousands of candidates' names. */
const SHORTEST_NAME_QUERY = 3;

interface Keys {
  readonly place: string;
  /** Every name in one text, which rules most votes out with one test. */
  all?: string;
}

/** People look for L’Assomption with its article and without, so a name with an apostrophe is keyed both ways. */
const keyOf = (name: string): string =>
  fold(/['’]/.test(name) ? `${name} ${name.replace(/['’]/g, ' ')}` : name);

const keys = new WeakMap<MunicipalVote, Keys>();

function keysOf(vote: MunicipalVote): Keys {
  const known = keys.get(vote) ?? { place: keyOf(`${vote.municipality} ${vote.code ?? ''}`) };
  keys.set(vote, known);
  return known;
}

function namesMatching(vote: MunicipalVote, matches: (folded: string) => boolean): string[] {
  const held = keysOf(vote);
  held.all ??= keyOf(vote.candidates.map(({ name }) => name).join(' '));
  if (!matches(held.all)) return [];
  return [...new Set(vote.candidates.map(({ name }) => name).filter((name) => matches(keyOf(name))))];
}

/** The votes whose municipality, or one of whose candidates, has every word of the query. Their order is kept. */
export function searchVotes(votes: readonly MunicipalVote[], query: string): VoteMatch[] {
  const matches = matcher(query);
  const byName = fold(query).length >= SHORTEST_NAME_QUERY;
  return votes.flatMap((vote) => {
    if (matches(keysOf(vote).place)) return { vote, names: NO_NAMES };
    const names = byName ? namesMatching(vote, matches) : NO_NAMES;
    return names.length > 0 ? { vote, names } : [];
  });
}
