import { Box, Column, Row, Text } from '@expo/ui/jetpack-compose';
import {
  background,
  fillMaxSize,
  padding,
  paddingAll,
  size,
  width,
} from '@expo/ui/jetpack-compose/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import { FIRST_PROPS, type HouseProps, type Seats } from './props';

function HouseLayout(props: HouseProps, environment: WidgetEnvironment) {
  'widget';
  const inks = props.inks[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const house = props.house;
  const parties = house?.parties ?? [];
  const text = (words: string, fontSize: number, isStrong: boolean) => (
    <Text
      color={isStrong ? inks.ink : inks.muted}
      style={{ fontSize, fontWeight: isStrong ? 'bold' : 'normal' }}
    >
      {words}
    </Text>
  );
  const cell = (party: Seats) => (
    <Row key={party.letters} verticalAlignment="center" modifiers={[width(props.wide ? 76 : 63)]}>
      <Box modifiers={[size(3, props.wide ? 15 : 10), background(party.colour)]} />
      <Box modifiers={[padding(4, 0, 3, 0)]}>{text(party.seats, props.wide ? 17 : 12, true)}</Box>
      {text(party.letters, 10, false)}
    </Row>
  );
  const perRow = props.wide ? 3 : 2;
  const rows = parties.filter((_, place) => place % perRow === 0);
  return (
    <Column modifiers={[fillMaxSize(), background(inks.paper), paddingAll(12)]}>
      {props.mark ? text(props.mark, 10, true) : null}
      {text(props.title, props.wide ? 16 : 13, true)}
      {house ? (
        <>
          <Column modifiers={[padding(0, 2, 0, 4)]}>
            {rows.map((first, row) => (
              <Row key={first.letters}>{parties.slice(row * perRow, (row + 1) * perRow).map(cell)}</Row>
            ))}
          </Column>
          {text(props.wide ? `${house.total} · ${house.asOf}` : house.asOf, 10, false)}
          {text(house.source, 10, false)}
        </>
      ) : (
        text(props.message, 13, false)
      )}
    </Column>
  );
}

const small = createWidget<HouseProps>('House', HouseLayout, FIRST_PROPS);
const wide = createWidget<HouseProps>('HouseWide', HouseLayout, FIRST_PROPS);

export function showHouse(props: HouseProps): void {
  small.updateSnapshot(props);
  wide.updateSnapshot({ ...props, wide: true });
}
