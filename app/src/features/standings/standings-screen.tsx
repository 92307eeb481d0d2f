import type { Document } from '@election-tracker/core/api/document';
import { standingsResource } from '@election-tracker/core/api/house';
import type { Standings, Vacancies } from '@election-tracker/core/model/standings';
import { inPlace, placeNames } from '@election-tracker/core/text/places';
import { nameOf } from '@election-tracker/core/text/text';
import type { ReactNode } from 'react';
import { useDocument } from '../../data/use-document';
import { useLanguage, useText } from '../../preferences/language';
import { Card } from '../../ui/card';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Columns, Section } from '../../ui/section';
import { Pending } from '../../ui/states';
import { Text } from '../../ui/text';
import { ProvinceTable } from './province-table';
import { StandingsSummary } from './standings-card';
import { standingsText } from './text';
import { useBenches } from './use-benches';

function VacantSeats({ vacancies: { ridings, byProvince } }: { readonly vacancies: Vacancies }): ReactNode {
  const language = useLanguage();
  const text = useText(standingsText);
  return (
    <Section title={text.vacantSeats}>
      <Card rows>
        {ridings?.map((seat) => (
          <Row
            key={seat.province + seat.nameEn}
            title={nameOf(seat, language)}
            detail={placeNames[language][seat.province]}
            to={seat.ridingId === null ? undefined : ['Riding', { id: seat.ridingId }]}
          />
        )) ??
          byProvince.map(({ province, seats }) => (
            <Row key={province} title={text.vacantIn(inPlace[language][province], seats)} />
          ))}
      </Card>
      {ridings === null && (
        <Text variant="caption" tone="muted">
          {text.unnamed}
        </Text>
      )}
    </Section>
  );
}

function Figures({ document }: { readonly document: Document<Standings> }): ReactNode {
  const text = useText(standingsText);
  const { vacancies } = document.data;
  const benches = useBenches(document.data);
  return (
    <Columns
      first={
        <>
          <StandingsSummary document={document} />
          <Text variant="caption" tone="muted">
            {text.ownCount}
          </Text>
          {vacancies.count > 0 && <VacantSeats vacancies={vacancies} />}
        </>
      }
      second={
        <Section title={text.byProvince}>
          <ProvinceTable benches={benches} />
        </Section>
      }
    />
  );
}

export function StandingsScreen(): ReactNode {
  const text = useText(standingsText);
  const standings = useDocument(standingsResource);
  return (
    <Screen title={text.title} eyebrow={text.house} width="wide">
      {standings.document ? (
        <Figures document={standings.document} />
      ) : (
        <Pending of={standings} missing={text.missing} />
      )}
    </Screen>
  );
}
