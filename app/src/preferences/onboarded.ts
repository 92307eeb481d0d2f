import { type } from 'arktype';
import { persistedAtom } from './persisted';

export const onboardedAtom = persistedAtom('onboarded', {
  version: 1,
  schema: type('boolean'),
  initial: false,
});
