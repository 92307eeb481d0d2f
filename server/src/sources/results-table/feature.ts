import type { Feature } from '../../feature.ts';
import { resultsTable } from './format.ts';

export const enteredResults: Feature = { formats: [resultsTable] };
