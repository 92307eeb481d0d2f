import type { NextGeneral } from '@election-tracker/core/model/scheduled';
import { generalOn } from '@election-tracker/core/scheduled/upcoming';
import { placeNames } from '@election-tracker/core/text/places';
import type { ReactNode } from 'react';
import { useSources } from '../../data/hooks';
import { useLanguage, useText } from '../../preferences/language';
import { Card } from '../../ui/card';
import { SourceLink } from '../../ui/link';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { eventOf, voterPageOf, whenOf } from './describe';
import { GeneralRow } from './general-row';
import { scheduledText } from './text';
import type { Schedule } from './use-schedule';

export function NextGenerals({
  schedule: { generals, upcoming },
}: {
  readonly schedule: Schedule;
}): ReactNode {
  const language = useLanguage();
  const text = useText(scheduledText);
  const sources = useSources().data;
  const voteOf = (general: NextGeneral) =>
    upcoming.find(({ id }) => id === general.electionId) ??
    (general.basis === 'law' && general.date ? generalOn(general, general.date) : undefined);
  if (generals.length === 0) return null;
  return (
    <Section title={text.nextGeneral}>
      <Card rows>
        {generals.map((general) => {
          const [source, vote] = [sources?.find(({ id }) => id === general.authority), voteOf(general)];
          return (
            <GeneralRow
              key={general.jurisdiction}
              place={placeNames[language][general.jurisdiction]}
              when={whenOf(general, language)}
              event={vote && eventOf(vote, source, language)}
            >
              <SourceLink sourceId={general.authority} url={voterPageOf(source, language)} />
            </GeneralRow>
          );
        })}
      </Card>
      <Text variant="small" tone="muted">
        {text.generalNote}
      </Text>
    </Section>
  );
}
