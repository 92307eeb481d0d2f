import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../design/theme';
import { Swatch } from '../../ui/bar';
import type { Bench } from './use-benches';

/** A party's colour. Vacant seats are hollow, as in the diagram. */
export function BenchMark({ bench }: { readonly bench: Bench }): ReactNode {
  const styles = useStyles();
  return bench.vacant ? <View aria-hidden style={styles.hollow} /> : <Swatch colour={bench.colour} />;
}

const useStyles = makeStyles((colours) => ({
  hollow: { width: 12, height: 12, borderRadius: 3, borderWidth: 1.5, borderColor: colours.edge },
}));
