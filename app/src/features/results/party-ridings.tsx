import type { Summary } from '@election-tracker/core/count/summary';
import { formatCount } from '@election-tracker/core/text/numbers';
import { either } from '@election-tracker/core/text/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePartyOf } from '../../data/hooks';

import { space } from '../../design/tokens';
import { useLanguage, useText } from '../../preferences/language';
import { StackedBar, Swatch } from '../../ui/bar';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { resultsText } from './text';
import { ridingSegments, stagesLine } from './totals';

interface TotalProps {
  readonly name: string;
  readonly detail?: string;
  readonly colour?: string;
  readonly count: number;
}

function Total({ name, detail, colour, count }: TotalProps): ReactNode {
  const language = useLanguage();
  return (
    <View accessible style={styles.total}>
      <View style={styles.swatch}>{colour && <Swatch colour={colour} />}</View>
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text variant="title" figures>
        {formatCount(count, language)}
      </Text>
    </View>
  );
}

export function PartyRidings({
  summary,
  ridingCount,
}: {
  readonly summary: Summary;
  readonly ridingCount: number;
}): ReactNode {
  const language = useLanguage();
  const text = useText(resultsText);

  const partyOf = usePartyOf();
  return (
    <Section title={text.mostVotes}>
      <Card>
        <StackedBar segments={ridingSegments(summary, (id) => partyOf(id).colour)} total={ridingCount} />
        {summary.parties
          .filter(({ ridings }) => ridings > 0)
          .map(({ partyId, ridings, ridingsByStage }) => {
            const { shortEn, shortFr, colour } = partyOf(partyId);
            return (
              <Total
                key={partyId}
                name={either(language, shortEn, shortFr)}
                detail={stagesLine(ridingsByStage, language)}
                colour={colour}
                count={ridings}
              />
            );
          })}
        {summary.tied > 0 && <Total name={text.tied} count={summary.tied} />}
        {summary.noVotes > 0 && <Total name={text.noVotes} count={summary.noVotes} />}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', gap: space.sm },
  swatch: { width: 12, paddingTop: 5 },
  words: { flex: 1 },
});
