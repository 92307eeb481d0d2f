import type { Petition } from '@election-tracker/core/model/petition';
import { categoriesOf, type PetitionFilter } from '@election-tracker/core/petitions/search';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useLanguage, useText } from '../../preferences/language';
import { Card } from '../../ui/card';
import { Chip, ChipRow } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Stack } from '../../ui/line';
import { SearchField } from '../../ui/search-field';
import { Sheet } from '../../ui/sheet';
import { Choice } from '../../ui/toggle';
import { petitionsText } from './text';

interface Props {
  readonly petitions: readonly Petition[];
  readonly filter: PetitionFilter;
  readonly onChange: (filter: PetitionFilter) => void;
}

export function PetitionFilters({ petitions, filter, onChange }: Props): ReactNode {
  const language = useLanguage();
  const text = useText(petitionsText);
  const [choosing, setChoosing] = useState(false);
  const categories = useMemo(() => categoriesOf(petitions, language), [petitions, language]);
  const chosen = categories.find(({ key }) => key === filter.category)?.name ?? filter.category;
  return (
    <Stack>
      <SearchField
        label={text.search}
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <ChipRow>
        {(['mostSigned', 'closingSoon'] as const).map((order) => (
          <Chip
            key={order}
            label={text[order]}
            selected={filter.order === order}
            onPress={() => onChange({ ...filter, order })}
          />
        ))}
        <Chip
          label={chosen ?? text.category}
          leading={<Icon icon={ListFilter} tone={chosen ? 'onInk' : 'ink'} small />}
          selected={chosen !== null}
          onPress={() => setChoosing(true)}
        />
      </ChipRow>
      <Sheet open={choosing} title={text.category} onClose={() => setChoosing(false)}>
        <View role="radiogroup" aria-label={text.category}>
          <Card rows>
            {[{ key: null, name: text.allCategories, count: petitions.length }, ...categories].map(
              ({ key, name, count }) => (
                <Choice
                  key={key}
                  title={name}
                  detail={text.count(count)}
                  selected={key === filter.category}
                  onPress={() => {
                    onChange({ ...filter, category: key });
                    setChoosing(false);
                  }}
                />
              ),
            )}
          </Card>
        </View>
      </Sheet>
    </Stack>
  );
}
