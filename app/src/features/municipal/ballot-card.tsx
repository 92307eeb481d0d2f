import type { Province } from '@election-tracker/core/model/basics';
import type { MunicipalCandidate } from '@election-tracker/core/model/municipal';
import { type Ballot, isStanding, shareBase } from '@election-tracker/core/municipal/posts';
import { countText } from '@election-tracker/core/text/count';
import { formatCount, formatShare } from '@election-tracker/core/text/numbers';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../design/layout';
import { useColours } from '../../design/theme';
import { space } from '../../design/tokens';
import { useLanguage, useText } from '../../preferences/language';
import { Card } from '../../ui/card';
import { Tag } from '../../ui/chip';
import { Line } from '../../ui/line';
import { ShareRow } from '../../ui/share-row';
import { StageChip } from '../../ui/stage-chip';
import { Text } from '../../ui/text';
import { dotted } from '../results/describe';
import { officeName, placeOfPost } from './describe';
import { voteText } from './text';

interface CandidateProps {
  readonly candidate: MunicipalCandidate;
  /** What shares divide by, when they can be shown. */
  readonly base: number | null;
  readonly counting: boolean;
}

/** Local parties have no colours of ours, so every bar is in ink. */
function Candidate({ candidate, base, counting }: CandidateProps): ReactNode {
  const language = useLanguage();
  const { muted } = useColours();
  const { cramped } = useLayout();
  const { name, party, incumbent, status, votes } = candidate;
  const aside = dotted(
    status ? voteText[language].status[status] : '',
    party ?? '',
    incumbent ? countText[language].incumbent : '',
  );
  if (base !== null && votes !== null) {
    const figures = { figure: formatCount(votes, language), percent: formatShare(votes, base, language) };
    return (
      <ShareRow
        name={name}
        aside={aside}
        {...figures}
        share={votes / base}
        colour={muted}
        hatched={counting}
      />
    );
  }
  return (
    <View accessible style={!cramped && styles.line}>
      <Text
        variant={isStanding(candidate) ? 'strong' : 'body'}
        tone={isStanding(candidate) ? 'ink' : 'muted'}
        style={!cramped && styles.name}
      >
        {name}
        {aside ? <Text variant="small" tone="muted">{` ${aside}`}</Text> : null}
      </Text>
      {votes !== null && (
        <Text variant="small" figures>
          {countText[language].votes(votes)}
        </Text>
      )}
    </View>
  );
}

export const BallotCard = memo(function BallotCard({
  ballot,
  province,
}: {
  readonly ballot: Ballot;
  readonly province: Province;
}): ReactNode {
  const language = useLanguage();
  const text = useText(voteText);
  const { office, seats, outcome, stage, pollsReported, pollsTotal } = ballot.post;
  const several = seats !== null && seats > 1;
  const polls =
    pollsReported !== undefined && pollsTotal ? countText[language].polls(pollsReported, pollsTotal) : '';
  const details = dotted(
    placeOfPost(ballot.post, province, language),
    several ? text.seats(seats) : '',
    polls,
  );
  const base = shareBase(ballot);
  const rows = ballot.candidates.map((candidate, place) => ({ candidate, key: `${place}` }));
  const remark = outcome
    ? ''
    : rows.length === 0
      ? text.nobody
      : !ballot.candidates.some(isStanding)
        ? text.nobodyLeft
        : several && ballot.candidates.some(({ votes }) => votes !== null)
          ? text.severalSeats
          : '';
  return (
    <Card>
      <Line apart>
        <View style={styles.title}>
          <Text variant="title" heading={2}>
            {officeName(office, language)}
          </Text>
          {details !== '' && (
            <Text variant="small" tone="muted">
              {details}
            </Text>
          )}
        </View>
        {stage && <StageChip stage={stage} />}
      </Line>
      {rows.map(({ key, candidate }) => (
        <Candidate key={key} candidate={candidate} base={base} counting={stage === 'counting'} />
      ))}
      {outcome && <Tag label={text[outcome]} />}
      {remark !== '' && (
        <Text variant="small" tone="muted">
          {remark}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  name: { flex: 1 },
});
