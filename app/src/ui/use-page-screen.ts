import type { RefObject } from 'react';
import type { ViewInstance } from 'react-native';

/** On the web, gives the page the screen's title and moves the focus with it. A phone's navigator does its own. */
export function usePageScreen(
  _frame: RefObject<ViewInstance | null>,
  _title: string,
  _onScreen: boolean,
): void {}
