import type { Language } from '@election-tracker/core/model/basics';
import type { Outcome } from '@election-tracker/core/model/contest';
import { contestPath, joined, reportOf, type Subject } from '@election-tracker/core/share/report';
import { countText } from '@election-tracker/core/text/count';
import { formatDay } from '@election-tracker/core/text/dates';
import { formatPercent } from '@election-tracker/core/text/numbers';
import { stageMeaning } from '@election-tracker/core/text/stage-meaning';
import { either } from '@election-tracker/core/text/text';
import type { Tracker } from '../../tracker.ts';
import { type Content, html } from '../html.ts';
import { pageText } from '../text.ts';
import { note, type Page, paragraph, table, textPath } from './layout.ts';
import { outsideLink, provenance, staleWarning } from './provenance.ts';

function outcomeNote(tracker: Tracker, outcome: Outcome, language: Language): Content {
  const text = pageText[language];
  const { kind, noteEn, noteFr, sourceUrl, followedBy } = outcome;
  return note([
    html`<strong>${countText[language].outcome[kind]}.</strong> ${either(language, noteEn, noteFr)} `,
    outsideLink(tracker, sourceUrl, text.outcomeSource),
    followedBy &&
      html` · <a href="${textPath(language, followedBy.contestId)}">${text.followedBy(formatDay(followedBy.date, language))}</a>`,
  ]);
}

export function contestPage(tracker: Tracker, subject: Subject): Page {
  const { contest, election, language } = subject;
  const { outcome, rejected, turnout } = contest;
  const text = pageText[language];
  const words = countText[language];
  const report = reportOf(subject);
  const meaning = stageMeaning(contest.stage, election.date, tracker.clock.now(), language);
  const rows = report.rows.map(({ candidate, party, votes, share }) => [
    html`${candidate.name} <small>${joined([party, candidate.incumbent === true && words.incumbent])}</small>`,
    votes,
    share,
  ]);
  return {
    title: joined([report.riding, report.election]),
    appPath: contestPath(contest.id, language),
    body: html`
      <h1>${report.riding}</h1>
      <p>${election.jurisdiction === 'federal' && `${report.province} · `}<a href="${textPath(language, election.id)}">${report.election}</a></p>
      ${staleWarning(tracker, subject)}
      ${outcome && outcomeNote(tracker, outcome, language)}
      <p><strong>${joined([report.stage, report.polls, report.margin])}</strong> <small>${report.asOf}</small></p>
      ${rows.length > 0 && table('figures', text.votes, [text.candidate, text.votes, text.share], rows)}
      ${paragraph(
        joined([
          report.total,
          rejected !== null && text.rejected(rejected),
          turnout !== null && text.turnout(formatPercent(String(turnout), language)),
        ]),
      )}
      ${paragraph(joined([!outcome && meaning, report.ownTerm, report.entered], ' '))}
      ${provenance(tracker, subject, contest.sourceUrl)}`,
  };
}
