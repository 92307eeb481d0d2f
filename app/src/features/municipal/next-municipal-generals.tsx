import { municipalGuideResource } from '@election-tracker/core/api/municipal';
import type { Province } from '@election-tracker/core/model/basics';
import { formatDay } from '@election-tracker/core/text/dates';
import { inPlace, placeNames } from '@election-tracker/core/text/places';
import { either } from '@election-tracker/core/text/text';
import type { ReactNode } from 'react';
import { useDocument } from '../../data/use-document';
import { useLanguage, useText } from '../../preferences/language';
import { Card } from '../../ui/card';
import { SourceLink } from '../../ui/link';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { GeneralRow } from '../scheduled/general-row';
import { scheduledText } from '../scheduled/text';
import { municipalText } from './text';

export function NextMunicipalGenerals({ only }: { readonly only: Province | undefined }): ReactNode {
  const language = useLanguage();
  const text = useText(municipalText);
  const generals = useDocument(municipalGuideResource).data?.nextGeneral;
  if (generals === undefined) return null;
  return (
    <Section title={text.nextGeneral}>
      <Card rows>
        {generals
          .filter(({ province }) => (only ?? province) === province)
          .map(({ province, date, noteEn, noteFr, sourceUrl }) => {
            const note = either(language, noteEn, noteFr);
            const event = {
              id: `${province.toLowerCase()}-municipal-${date}`,
              title: text.generalEvent(inPlace[language][province]),
              details: [scheduledText[language].calendarByLaw, note],
              url: sourceUrl,
            };
            return (
              <GeneralRow
                key={province}
                place={placeNames[language][province]}
                when={date ? formatDay(date, language, { weekday: true }) : text.noCommonDay}
                note={note}
                event={date ? { ...event, day: date } : undefined}
              >
                <SourceLink url={sourceUrl} />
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
