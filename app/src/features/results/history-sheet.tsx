import { ranked, validVotes } from '@election-tracker/core/count/lead';
import { HttpsUrl } from '@election-tracker/core/model/basics';
import type { HistoryEntry } from '@election-tracker/core/model/contest';

import { quotedTime } from '@election-tracker/core/share/report';
import type { ReactNode } from 'react';
import { countNow } from '../../data/client';
import { usePartyOf } from '../../data/hooks';
import { useLanguage, useText } from '../../preferences/language';
import { CandidateRow } from '../../ui/candidate-row';
import { SourceLink } from '../../ui/link';
import { Note } from '../../ui/note';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { keyed, pollsLine, progressLine } from './describe';
import { titleOf } from './milestones';
import { contestText } from './text';

/** One update of a count: its figures, and the file that they were read from. */
export function HistorySheet({
  entry,
  isTimed,
  onClose,
}: {
  readonly entry: HistoryEntry;
  readonly isTimed: boolean;
  readonly onClose: () => void;
}): ReactNode {
  const language = useLanguage();
  const text = useText(contestText);
  const partyOf = usePartyOf();
  const { stage, candidates, withdrawn, receipt } = entry;
  const total = validVotes(candidates);
  const progress = isTimed ? progressLine(entry, countNow(), language) : pollsLine(entry, language);
  return (
    <Sheet open title={titleOf(entry, language)} onClose={onClose}>
      {withdrawn ? (
        <Note message={text.withdrawnMeaning} />
      ) : (
        <>
          {progress !== '' && (
            <Text variant="small" tone="muted">
              {progress}
            </Text>
          )}
          {entry.correction && <Note title={text.correction} message={text.correctionMeaning} />}
          {keyed(ranked(candidates)).map(({ key, candidate }) => (
            <CandidateRow
              key={key}
              candidate={candidate}
              party={partyOf(candidate.partyId)}
              total={total}
              counting={stage === 'counting'}
            />
          ))}
        </>
      )}
      <Section title={text.receipt}>
        {HttpsUrl.allows(receipt.url) ? (
          <SourceLink url={receipt.url} />
        ) : (
          <Text variant="small">{receipt.url}</Text>
        )}
        <Text variant="small" tone="muted">
          {text.readAt(quotedTime(receipt.fetchedAt, language))}
        </Text>
        <Text variant="caption" tone="muted" selectable>
          {`${text.fingerprint}\n${receipt.sha256}`}
        </Text>
      </Section>
    </Sheet>
  );
}
