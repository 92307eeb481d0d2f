import { isOpen } from '@election-tracker/core/count/stage';
import type { ByStage, Summary } from '@election-tracker/core/count/summary';
import type { Language } from '@election-tracker/core/model/basics';
import { type Contest, STAGES } from '@election-tracker/core/model/contest';
import type { Segment } from '../../ui/bar';
import { resultsText } from './text';

/** "120 still counting · 49 counted". */
export const stagesLine = (stages: ByStage, language: Language): string =>
  STAGES.filter((stage) => stages[stage] > 0)
    .map((stage) => resultsText[language].inStage[stage](stages[stage]))
    .join(' · ');

export const openCount = (stages: ByStage): number =>
  STAGES.filter(isOpen).reduce((sum, stage) => sum + stages[stage], 0);

/** For each party, its ridings whose count has ended, then, hatched, those where it goes on. */
export function ridingSegments({ parties }: Summary, colourOf: (partyId: string) => string): Segment[] {
  return parties.flatMap(({ partyId, ridings, ridingsByStage }) => {
    const colour = colourOf(partyId);
    const open = openCount(ridingsByStage);
    return [
      { key: partyId, colour, value: ridings - open },
      { key: `${partyId} counting`, colour, value: open, hatched: true },
    ];
  });
}

/** When the latest of these figures changed. Instants with different offsets do not sort as text. */
export function latestUpdate(contests: readonly Contest[]): string | undefined {
  let latest: string | undefined;
  for (const { updatedAt } of contests) {
    if (latest === undefined || Date.parse(updatedAt) > Date.parse(latest)) latest = updatedAt;
  }
  return latest;
}
