import type { Stage } from '@election-tracker/core/model/contest';
import { countText } from '@election-tracker/core/text/count';
import type { ReactNode } from 'react';
import { useColours } from '../design/theme';
import { useText } from '../preferences/language';
import { Swatch } from './bar';
import { Tag } from './chip';

export function StageChip({ stage }: { readonly stage: Stage }): ReactNode {
  const { muted } = useColours();
  return (
    <Tag
      label={useText(countText).stage[stage]}
      leading={stage === 'counting' && <Swatch colour={muted} hatched />}
    />
  );
}
