import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../design/tokens';
import { Text } from '../../ui/text';
import { dotted } from '../results/describe';
import { CalendarButton } from './calendar-button';
import type { CalendarEvent } from './calendar-event';

interface Props {
  readonly place: string;
  readonly when: string;
  readonly note?: string;
  /** Undefined when there is no voting day to add. */
  readonly event: CalendarEvent | undefined;
  /** A link to whoever runs or announces the election. */
  readonly children: ReactNode;
}

/** A place's next general election. */
export function GeneralRow({ place, when, note, event, children }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{place}</Text>
        <Text variant="small">{dotted(when)}</Text>
        {note ? (
          <Text variant="small" tone="muted">
            {note}
          </Text>
        ) : null}
        {children}
      </View>
      {event && <CalendarButton compact event={event} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    marginRight: -space.sm,
  },
  words: { flex: 1, gap: space.xxs },
});
