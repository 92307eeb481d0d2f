import * as activityModule from '@election-tracker/core/alerts/activity';
import { LANGUAGES, type Language } from '@election-tracker/core/model/basics';
import type { Contest } from '@election-tracker/core/model/contest';
import type { Standings } from '@election-tracker/core/model/standings';
import { appleToken } from '@election-tracker/server/push/testing/push-harness';
import { openSmallNight, POLLS, ridingAt } from '@election-tracker/server/push/testing/small-night';
import { beforeAll, describe, expect, test } from 'vitest';
import { houseProps, ridingProps } from '../app/src/features/widgets/build-props.ts';
import * as propsModule from '../app/src/features/widgets/props.ts';
import { contestOf, electionOf } from '../app/testing/records.ts';
import {
  nodesOf,
  openWidgetRuntime,
  type Phone,
  type RenderWidget,
  textsOf,
} from './support/widget-runtime.ts';

const { activityOf, countsUnderWay } = activityModule;
const render = {} as Record<Phone, RenderWidget>;

beforeAll(async () => {
  const modules = { './props': propsModule, '@election-tracker/core/alerts/activity': activityModule };
  const files = (suffix: string) => [`riding-widget${suffix}.tsx`, `house-widget${suffix}.tsx`];
  render.ios = await openWidgetRuntime('ios', [...files(''), 'count-activity.tsx'], modules);
  render.android = await openWidgetRuntime('android', files('.android'), modules);
}, 300_000);

const LONG = 'Côte-du-Sud—Rivière-du-Loup—Kataskomiq—Témiscouata';
const LETTERS = ['OAK', 'ELM', 'FIR', 'ASH', 'YEW', 'IND'];

const publishing = (contests: Contest[], mode: 'live' | 'rehearsal' = 'live'): activityModule.Published => ({
  mode,
  status: { counting: ['fed2030'], sources: [] },
  elections: [electionOf('fed2030', '2030-10-21', { status: 'counting' })],
  parties: LETTERS.map((letters, place) => ({
    id: `p${place}`,
    lettersEn: letters,
    lettersFr: `${letters}f`,
    colour: `#AA000${place}`,
  })),
  sources: [{ id: 'authority', nameEn: 'The Authority', nameFr: 'L’Autorité' }],
  contestsOf: () => contests,
});

const WORDS = {
  en: {
    stage: 'Still counting',
    asOf: 'As of Oct. 21, 2030 at 9:45 p.m.',
    source: 'Source: The Authority',
    leader: ['OAK', '54.5%'],
    tied: 'Tied',
    none: 'No votes counted',
    mark: 'Rehearsal: invented figures',
    stale: 'Updates have stopped',
    choose: 'Choose your riding',
    unavailable: 'not available',
    house: ['OAK', '170', 'IND', 'Vacant', 'Source: House of Commons'],
  },
  fr: {
    stage: 'Dépouillement en cours',
    asOf: 'En date du 21 oct. 2030 à 21 h 45',
    source: 'Source : L’Autorité',
    leader: ['OAKf', '54,5 %'],
    tied: 'Égalité',
    none: 'Aucun vote compté',
    mark: 'Répétition : chiffres inventés',
    stale: 'Les mises à jour ont cessé',
    choose: 'Choisissez votre circonscription',
    unavailable: 'non disponible',
    house: ['OAKf', '170', 'INDf', 'Vacant', 'Source : Chambre des communes'],
  },
};

const MINE = [{ id: 'ca-2023-35001', nameEn: LONG, nameFr: LONG }];
const counted = (votes: number[]): Contest => contestOf('35001', votes, { nameEn: LONG, nameFr: LONG });

const asOf = '2030-10-21T21:45:00-04:00';
const STANDINGS: Standings = {
  asOf,
  totalSeats: 343,
  parties: [170, 140, 20, 7, 1, 2].map((seats, place) => ({
    partyId: `p${place}`,
    seats,
    asOf,
    byProvince: [],
  })),
  vacancies: { count: 3, byProvince: [], ridings: null },
  sourceUrl: 'https://house.example/',
};

const LOOKS = [
  { colorScheme: 'light', widgetRenderingMode: 'fullColor' },
  { colorScheme: 'dark', widgetRenderingMode: 'fullColor' },
  { colorScheme: 'dark', widgetRenderingMode: 'accented' },
];

const FORMS = (['ios', 'android'] as const).flatMap((platform) =>
  LANGUAGES.flatMap((language) => [false, true].map((wide) => ({ platform, language, wide }))),
);

describe.each(FORMS)('$platform widgets in $language, wide: $wide', ({ platform, language, wide }) => {
  const words = WORDS[language];

  function draw(name: string, props: object, look = LOOKS[0]): object {
    // iOS keeps props in a property list, which takes no null.
    expect(JSON.stringify(props, (_key, value) => value ?? 'absent')).not.toContain('absent');
    return platform === 'ios'
      ? render.ios(name, props, { ...look, widgetFamily: wide ? 'systemMedium' : 'systemSmall' })
      : render.android(wide ? `${name}Wide` : name, { ...props, wide }, look);
  }
  const riding = (votes: number[], mode?: 'rehearsal') =>
    ridingProps(MINE, publishing([counted(votes)], mode), language);
  const said = (name: string, props: object, look?: (typeof LOOKS)[number]) =>
    textsOf(draw(name, props, look)).join('\n');

  test('say the same in light, dark and tinted: party letters, the time and the source', () => {
    const house = houseProps(STANDINGS, publishing([]), language);
    for (const look of LOOKS) {
      for (const part of [LONG, words.stage, ...words.leader, words.asOf, words.source])
        expect(said('MyRiding', riding([12_000, 8000, 2000]), look)).toContain(part);
      for (const part of [...words.house, words.asOf]) expect(said('House', house, look)).toContain(part);
    }
    const [light, dark, tinted] = LOOKS.map((look) => JSON.stringify(draw('MyRiding', riding([9, 8]), look)));
    expect([light, dark]).toEqual([expect.stringMatching(/#FAF8F4/), expect.stringMatching(/#151412/)]);
    expect([dark?.includes('#AA0000'), tinted?.includes('#AA0000')]).toEqual([true, platform === 'android']);
  });

  test('never cut through a tie, and rank nobody before there is a vote', () => {
    expect(said('MyRiding', riding([500, 500, 9]))).toMatch(new RegExp(`${words.tied}.*OAK.*ELM`, 's'));
    const crowded = said('MyRiding', riding([500, 500, 500, 500]));
    const unstarted = said('MyRiding', riding([0, 0]));
    expect([crowded, unstarted]).toEqual([
      expect.stringContaining(words.tied),
      expect.stringContaining(words.none),
    ]);
    expect(crowded + unstarted).not.toMatch(/OAK|ELM|%/);
  });

  test('mark a rehearsal, and say what to do when they have nothing to show', () => {
    expect(said('MyRiding', riding([9, 8], 'rehearsal'))).toContain(words.mark);
    expect(said('House', houseProps(STANDINGS, publishing([], 'rehearsal'), language))).toContain(words.mark);
    expect(said('MyRiding', ridingProps([], undefined, language))).toContain(words.choose);
    expect(said('MyRiding', ridingProps(MINE, publishing([]), language))).toContain(words.unavailable);
    expect(said('House', houseProps(undefined, publishing([]), language))).toContain(words.unavailable);
    expect(said('House', propsModule.FIRST_PROPS)).toBe('Open the app\nOuvrez l’application');
  });
});

describe('the Live Activity', () => {
  function sections(language: Language, votes: number[], environment = {}, mode?: 'rehearsal') {
    const published = publishing([counted(votes), contestOf('35002', [7, 5])], mode);
    const counts = countsUnderWay(published, Date.parse(asOf));
    const activity = activityOf(['ca-2023-35001', 'ca-2023-35002'], counts, published, language, 0);
    return render.ios('Count', activity?.props, { colorScheme: 'dark', ...environment });
  }

  test.each(LANGUAGES)('fills the Lock Screen and each form of the Dynamic Island in %s', (language) => {
    const words = WORDS[language];
    const tree = sections(language, [12_000, 8000, 2000]);
    for (const section of [tree.banner, tree.expandedBottom]) {
      for (const part of [LONG, words.stage, '200', ...words.leader, words.asOf, words.source])
        expect(textsOf(section).join('\n')).toContain(part);
    }
    expect(textsOf(tree.banner).join()).toMatch(/35002.*OAKf? 7 · ELMf? 5/);
    expect(textsOf(tree.compactTrailing)).toEqual(['10/200']);
    expect(nodesOf(tree.minimal)[0]).toMatchObject({ type: 'GaugeView', props: { value: 0.05 } });
    expect(textsOf(sections(language, [5, 5]).banner).join()).toContain(words.tied);
    expect(textsOf(sections(language, [0, 0]).expandedBottom).join()).toContain(words.none);
    expect(textsOf(sections(language, [9, 8], {}, 'rehearsal').banner).join()).toContain(words.mark);

    const stale = sections(language, [9, 8], { isStale: true });
    expect([textsOf(stale.banner).at(-1), textsOf(stale.expandedBottom).at(-1)]).toEqual([
      words.stale,
      words.stale,
    ]);
    for (const small of [stale.minimal, stale.compactLeading])
      expect(JSON.stringify(small)).toContain('clock.badge.exclamationmark');
  });

  test('draws nothing, and does not fail, for an end that carries no state', () => {
    expect(textsOf(render.ios('Count', undefined))).toEqual([]);
  });

  test('draws the very bytes that the server sends, from start to end', async () => {
    await using night = await openSmallNight();
    const phone = { token: appleToken(1), startToken: appleToken(2), language: 'fr' as const };
    const topics = [`riding_${ridingAt(0)}`];
    await night.subscribe({ ...phone, topics });
    await night.report(0, 12, [1204, 1310, 96]);
    await night.subscribe({ ...phone, topics, activityToken: appleToken(3) });
    await night.report(0, 90, [9000, 9000, 700]);
    await night.report(0, POLLS, [21_001, 21_000, 1500]);

    const drawn = night.apns.accepted.map(({ payload: { aps } }) => {
      const { name = '', props = '' } = aps['content-state'] ?? {};
      return [aps.event, ...textsOf(render.ios(name, JSON.parse(props)).banner)].join(' | ');
    });
    expect(drawn).toEqual([
      'start | Havre-Nord | Dépouillement en cours | 12 bureaux sur 200 · Écart : 106 votes | Noor Belhumeur | PCC | 1 310 | 50,2 % | Avery Lindqvist | PLC | 1 204 | 46,1 % | Kit Okonedo | PV | 96 | 3,7 % | En date du 8 mars 2027 à 20 h 30 · Source : Élections Canada',
      expect.stringMatching(/^update .* 90 bureaux sur 200 · Égalité .* 9 000 .* 9 000 /),
      expect.stringMatching(
        /^end .* Dépouillement terminé .* Écart : 1 vote \| Avery Lindqvist \| PLC \| 21 001 /,
      ),
    ]);
  });
});
