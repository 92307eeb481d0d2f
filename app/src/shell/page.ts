import type { Language } from '@election-tracker/core/model/basics';
import type { Scheme } from '../design/theme';

/** What the web page around the app needs to know. A phone has no such page. */
export function usePage(_language: Language, _scheme: Scheme): void {}
