import { nameSearch } from '@election-tracker/core/lookup/names';
import { type ReactNode, useMemo, useState } from 'react';
import { useRidings } from '../../data/hooks';
import { useLanguage, useText } from '../../preferences/language';
import { Card } from '../../ui/card';
import { Note } from '../../ui/note';
import { SearchField } from '../../ui/search-field';
import { Loaded } from '../../ui/states';
import { RidingChoice } from './riding-choice';
import { findText } from './text';

const MOST_NAMES = 8;

export function RidingFinder({ onDone }: { readonly onDone?: () => void }): ReactNode {
  const text = useText(findText);
  const [query, setQuery] = useState('');
  const ridings = useRidings();
  const search = useMemo(() => nameSearch(ridings.data ?? []), [ridings.data]);
  const matches = search(query, useLanguage());
  return (
    <>
      <SearchField label={text.field} value={query} onChangeText={setQuery} />
      {query.trim() !== '' && (
        <Loaded of={ridings}>
          {() =>
            matches.length === 0 ? (
              <Note live message={text.noName} />
            ) : (
              <Card rows>
                {matches.slice(0, MOST_NAMES).map(({ riding, formerName }) => (
                  <RidingChoice
                    key={riding.id}
                    riding={riding}
                    detail={formerName ? text.formerly(formerName) : undefined}
                    onSet={onDone}
                  />
                ))}
              </Card>
            )
          }
        </Loaded>
      )}
    </>
  );
}
