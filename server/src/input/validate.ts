import { type Type, type } from 'arktype';
import { InputError } from './problem.ts';
import { refuseWebPage } from './text.ts';

export function validate<Schema extends Type>(
  schema: Schema,
  value: unknown,
  what = 'the layout',
): Schema['infer'] {
  const result = schema(value);
  if (result instanceof type.errors) {
    const causes = [...result]
      .slice(0, 3)
      .map(({ propString, message }) => `${propString} ${message}`.trim().slice(0, 200));
    throw new InputError('badLayout', `${what} is not as expected: ${causes.join('; ')}`);
  }
  return result;
}

export function parseJson(text: string): unknown {
  refuseWebPage(text);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError('badJson', `the file is not whole JSON: ${(error as Error).message}`);
  }
}
