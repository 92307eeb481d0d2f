import type { Riding } from '@election-tracker/core/model/riding';
import { placeNames } from '@election-tracker/core/text/places';
import { nameOf } from '@election-tracker/core/text/text';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../design/tokens';
import { useLanguage, useText } from '../../preferences/language';
import { Button } from '../../ui/button';
import { Tag } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { FollowStar } from '../follow/follow-star';
import { useFollows } from '../follow/use-follows';
import { findText } from './text';

interface Props {
  readonly riding: Riding;
  readonly detail?: string;
  readonly onSet?: () => void;
}

/** A riding that was found, with the two things that can be done with it. */
export function RidingChoice({ riding, detail, onSet }: Props): ReactNode {
  const text = useText(findText);
  const { isMine, setMyRiding } = useFollows();
  const name = nameOf(riding, useLanguage());
  const place = useText(placeNames)[riding.province];
  const level = riding.jurisdiction === 'federal' ? text.federal : text.provincial;
  function set(): void {
    setMyRiding(riding);
    showToast(text.nowMine(name));
    onSet?.();
  }
  return (
    <View style={styles.choice}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="title">{name}</Text>
          <Text variant="small" tone="muted">
            {[level(place), detail].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <FollowStar riding={riding} />
      </View>
      {isMine(riding.id) ? (
        <Tag label={text.mine} leading={<Icon icon={Check} small />} />
      ) : (
        <Button kind="secondary" label={text.setMine} aria-label={text.setMineNamed(name)} onPress={set} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { gap: space.md, paddingVertical: space.lg },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  words: { flex: 1 },
});
