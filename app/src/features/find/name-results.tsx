import type { NameMatch } from '@election-tracker/core/lookup/names';
import { formatCount } from '@election-tracker/core/text/numbers';
import { placeNames } from '@election-tracker/core/text/places';
import type { ReactNode } from 'react';
import { useLanguage, useText } from '../../preferences/language';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { levelOf } from './level';
import { RidingChoice } from './riding-choice';
import { findText } from './text';

const MOST_SHOWN = 12;

export function NameResults({ matches }: { readonly matches: readonly NameMatch[] }): ReactNode {
  const text = useText(findText);
  const places = useText(placeNames);
  const language = useLanguage();
  return (
    <Section title={text.byName}>
      <Text variant="small" tone="muted">
        {text.namesOnly}
      </Text>
      <Card rows>
        {matches.slice(0, MOST_SHOWN).map(({ riding, formerName }) => (
          <RidingChoice
            key={riding.id}
            riding={riding}
            detail={[
              text[levelOf(riding.jurisdiction)],
              places[riding.province],
              formerName && text.formerly(formerName),
            ]
              .filter(Boolean)
              .join(' · ')}
          />
        ))}
      </Card>
      {matches.length > MOST_SHOWN && (
        <Text variant="small" tone="muted">
          {text.moreNames(formatCount(matches.length, language))}
        </Text>
      )}
    </Section>
  );
}
