import { ranked, validVotes } from '@election-tracker/core/count/lead';
import type { Contest } from '@election-tracker/core/model/contest';
import type { Election } from '@election-tracker/core/model/election';
import { placeNames } from '@election-tracker/core/text/places';
import { nameOf } from '@election-tracker/core/text/text';
import { type ReactNode, useMemo } from 'react';
import { usePartyOf, useRidings } from '../../data/hooks';
import { useLayout } from '../../design/layout';
import { useLanguage } from '../../preferences/language';
import { CandidateRow } from '../../ui/candidate-row';
import { Stack } from '../../ui/line';
import { ListScreen, Screen } from '../../ui/screen';
import { Columns } from '../../ui/section';
import { FollowStar } from '../follow/follow-star';
import { ridingOf } from '../follow/follows';
import { useFollows } from '../follow/use-follows';
import { ShareButton } from '../share/share-button';
import { ContestFigures } from './contest-figures';
import { ContestHeader } from './contest-header';
import { dotted, electionLine, keyed } from './describe';
import { History } from './history';
import { RidingLinks } from './riding-links';
import { SourceNotice } from './source-notice';

export function ContestDetail({
  contest,
  election,
}: {
  readonly contest: Contest;
  readonly election: Election;
}): ReactNode {
  const language = useLanguage();
  const { wide } = useLayout();
  const partyOf = usePartyOf();
  const { isFollowed } = useFollows();
  const riding = useRidings().data?.find(({ id }) => id === contest.ridingId);
  const rows = useMemo(() => keyed(ranked(contest.candidates)), [contest.candidates]);
  const total = validVotes(contest.candidates);

  const frame = {
    title: nameOf(contest, language),
    eyebrow: dotted(
      election.jurisdiction === 'federal' && placeNames[language][contest.province],
      electionLine(election, language),
    ),
    actions: (
      <>
        <ShareButton contest={contest} />
        {(riding?.current !== false || isFollowed(contest.ridingId)) && (
          <FollowStar riding={ridingOf(contest)} />
        )}
      </>
    ),
  };
  const header = <ContestHeader contest={contest} election={election} />;
  const renderRow = ({ key, candidate }: (typeof rows)[number]) => (
    <CandidateRow
      key={key}
      candidate={candidate}
      party={partyOf(candidate.partyId)}
      total={total}
      counting={contest.stage === 'counting'}
      showIncumbent
    />
  );
  const figures = <ContestFigures contest={contest} />;
  const more = (
    <>
      <History contest={contest} />
      <RidingLinks contest={contest} election={election} riding={riding} />
      <SourceNotice sourceId={election.authority} />
    </>
  );

  if (wide) {
    const main = (
      <>
        {header}
        <Stack gap="lg">{rows.map(renderRow)}</Stack>
      </>
    );
    return (
      <Screen {...frame} width="wide">
        <Columns
          first={main}
          second={
            <>
              {figures}
              {more}
            </>
          }
        />
      </Screen>
    );
  }
  return (
    <ListScreen
      {...frame}
      items={rows}
      keyOf={({ key }) => key}
      renderItem={renderRow}
      separator="space"
      header={header}
      footer={
        <>
          {figures}
          {more}
        </>
      }
    />
  );
}
