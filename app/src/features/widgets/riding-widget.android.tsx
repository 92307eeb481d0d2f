import { Column, LinearProgressIndicator, Row, Text } from '@expo/ui/jetpack-compose';
import {
  background,
  fillMaxSize,
  fillMaxWidth,
  height,
  padding,
  paddingAll,
  width,
} from '@expo/ui/jetpack-compose/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import { FIRST_PROPS, type RidingProps } from './props';

// Android's widgets have no weights, so figures come first, in columns of fixed width, and the name takes the rest.
function RidingLayout(props: RidingProps, environment: WidgetEnvironment) {
  'widget';
  const inks = props.inks[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const glance = props.wide ? props.medium : props.small;
  const fine = (text: string, lines: number) =>
    text ? (
      <Text color={inks.muted} maxLines={lines} style={{ fontSize: 10 }}>
        {text}
      </Text>
    ) : null;
  const strong = (text: string, fontSize: number, lines: number, columnWidth?: number) => (
    <Text
      color={inks.ink}
      maxLines={lines}
      style={{ fontSize, fontWeight: 'bold' }}
      modifiers={columnWidth ? [width(columnWidth)] : []}
    >
      {text}
    </Text>
  );
  return (
    <Column modifiers={[fillMaxSize(), background(inks.paper), paddingAll(12)]}>
      {props.mark ? strong(props.mark, 10, 2) : null}
      {strong(props.title, props.wide ? 16 : 14, props.wide ? 1 : 2)}
      {glance ? (
        <>
          {strong(glance.stage, 11, 2)}
          {fine(glance.note, 1)}
          <Column modifiers={[fillMaxWidth(), padding(0, 2, 0, 4)]}>
            {glance.candidates.map((line) => (
              <Column key={`${line.name} ${line.letters}`} modifiers={[fillMaxWidth(), padding(0, 2, 0, 0)]}>
                <Row>
                  {strong(line.letters, 12, 1, props.wide ? 48 : 40)}
                  {props.wide ? strong(line.votes, 12, 1, 56) : null}
                  {strong(line.share, 12, 1, 56)}
                  {props.wide ? (
                    <Text color={inks.ink} maxLines={1} style={{ fontSize: 12 }}>
                      {line.name}
                    </Text>
                  ) : null}
                </Row>
                <LinearProgressIndicator
                  progress={line.tenths / 1000}
                  color={line.colour}
                  trackColor={inks.fill}
                  modifiers={[fillMaxWidth(), height(4)]}
                />
              </Column>
            ))}
          </Column>
          {fine(glance.asOf, 2)}
          {fine(glance.source, 2)}
        </>
      ) : (
        <Text color={inks.muted} style={{ fontSize: 13 }}>
          {props.message}
        </Text>
      )}
    </Column>
  );
}

const small = createWidget<RidingProps>('MyRiding', RidingLayout, FIRST_PROPS);
const wide = createWidget<RidingProps>('MyRidingWide', RidingLayout, FIRST_PROPS);

export function showRiding(props: RidingProps): void {
  small.updateSnapshot(props);
  wide.updateSnapshot({ ...props, wide: true });
}
