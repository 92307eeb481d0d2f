import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { SourceSerif4_600SemiBold } from '@expo-google-fonts/source-serif-4/600SemiBold';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';
import type { Face } from './tokens';

export const faces: Readonly<Record<Face, Pick<TextStyle, 'fontFamily' | 'fontWeight'>>> = {
  sans: { fontFamily: 'Inter_400Regular' },
  sansStrong: { fontFamily: 'Inter_600SemiBold' },
  serif: { fontFamily: 'SourceSerif4_600SemiBold' },
};

/** A phone scales text itself. */
export const browserTextScale = 1;

export const loadFonts = (): Promise<void> =>
  loadAsync({ Inter_400Regular, Inter_600SemiBold, SourceSerif4_600SemiBold });
