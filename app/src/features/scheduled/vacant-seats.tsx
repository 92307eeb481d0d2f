import { standingsResource } from '@election-tracker/core/api/house';
import type { Standings } from '@election-tracker/core/model/standings';
import { formatDay } from '@election-tracker/core/text/dates';
import { placeNames } from '@election-tracker/core/text/places';
import { nameOf } from '@election-tracker/core/text/text';
import type { ReactNode } from 'react';
import { useDocument } from '../../data/use-document';
import { useLanguage, useText } from '../../preferences/language';
import { Card } from '../../ui/card';
import { Line } from '../../ui/line';
import { SourceLink } from '../../ui/link';
import { Row } from '../../ui/row';
import { Section } from '../../ui/section';
import { LoadingState } from '../../ui/states';
import { Text } from '../../ui/text';
import { dotted } from '../results/describe';
import { scheduledText } from './text';
import type { Schedule } from './use-schedule';

function Seats({
  vacancies,
  schedule,
}: Pick<Standings, 'vacancies'> & { readonly schedule: Schedule }): ReactNode {
  const language = useLanguage();
  const text = useText(scheduledText);
  const places = placeNames[language];
  const byElectionIn = (ridingId: string | null): string => {
    const [coming, held] = [schedule.upcoming, schedule.withoutResult].map((votes) =>
      votes.find(({ announced }) => announced?.ridings.some(({ id }) => id === ridingId)),
    );
    const day = (date: string): string => formatDay(date, language, { short: true });
    return coming ? text.byElectionOn(day(coming.date)) : held ? text.byElectionHeld(day(held.date)) : '';
  };
  return (
    <Card rows>
      {vacancies.ridings?.map((seat) => (
        <Row
          key={seat.nameEn}
          title={nameOf(seat, language)}
          detail={dotted(places[seat.province], byElectionIn(seat.ridingId))}
          {...(seat.ridingId && { to: ['Riding', { id: seat.ridingId }] })}
        />
      )) ??
        vacancies.byProvince.map(({ province, seats }) => (
          <Row key={province} title={places[province]} detail={text.seats(seats)} />
        ))}
    </Card>
  );
}

export function VacantSeats({ schedule }: { readonly schedule: Schedule }): ReactNode {
  const language = useLanguage();
  const text = useText(scheduledText);
  const { data, document, state } = useDocument(standingsResource);
  return (
    <Section title={text.vacant}>
      {state === 'loading' ? (
        <LoadingState rows={2} />
      ) : (
        <Text variant="small" tone={data ? 'ink' : 'muted'}>
          {data ? text.vacantCount(data.vacancies.count) : text.vacantUnknown}
        </Text>
      )}
      {data && data.vacancies.count > 0 && <Seats vacancies={data.vacancies} schedule={schedule} />}
      {data && (
        <Line apart>
          <Text variant="small" tone="muted">
            {text.asOf(formatDay(data.asOf, language))}
          </Text>
          <SourceLink sourceId={document?.sources[0]} url={data.sourceUrl} />
        </Line>
      )}
    </Section>
  );
}
