import type { Language, Province } from '@election-tracker/core/model/basics';
import { placeNames } from '@election-tracker/core/text/places';
import { reportText } from './text';

export interface Report {
  readonly to: string | null;
  readonly subject: string;
  readonly body: string;
}

export function reportOf(
  to: string | null,
  municipality: string,
  province: Province | undefined,
  language: Language,
): Report {
  const text = reportText[language];
  const fields = text.fields(municipality.trim(), province ? placeNames[language][province] : '');
  // A mailto link needs both characters to break a line.
  return { to, subject: text.subject, body: fields.join('\r\n') };
}

export function reportAsText({ to, subject, body }: Report, language: Language): string {
  const text = reportText[language];
  return [...(to ? [text.to(to)] : []), text.subjectLine(subject), '', ...body.split('\r\n')].join('\n');
}
