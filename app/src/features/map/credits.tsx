import type { MapInfo } from '@election-tracker/core/map/model';
import { either } from '@election-tracker/core/text/text';
import type { ReactNode } from 'react';
import { useLanguage, useText } from '../../preferences/language';
import { Stack } from '../../ui/line';
import { TextLink } from '../../ui/link';
import { Text } from '../../ui/text';
import { mapText } from './text';

/** Where a map's shapes come from, in the words that its licences ask for. */
export function MapCredit({ map }: { readonly map: MapInfo }): ReactNode {
  const text = useText(mapText);
  return (
    <Stack gap="sm">
      <Text variant="caption" tone="muted">
        {[either(useLanguage(), map.creditEn, map.creditFr), map.clipped && text.coastCredit, text.simplified]
          .filter(Boolean)
          .join(' ')}
      </Text>
      <TextLink label={text.boundaryFile} url={map.sourceUrl} />
    </Stack>
  );
}
