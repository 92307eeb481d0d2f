import type { ReactNode } from 'react';
import { useText } from '../../preferences/language';
import { Screen } from '../../ui/screen';
import { RidingFinder } from './riding-finder';
import { findText } from './text';

export function FindScreen(): ReactNode {
  return (
    <Screen title={useText(findText).title}>
      <RidingFinder />
    </Screen>
  );
}
