import { describe, expect, test } from 'vitest';
import type { Petition } from '../model/petition.ts';
import { NETWORKS, postOf, wholePost } from './post.ts';
import { isHouseUrl, isOpen } from './rules.ts';
import { categoriesOf, filterPetitions, type PetitionFilter } from './search.ts';

const PAGE = 'https://www.ourcommons.ca/petitions/en/Petition/Details?Petition=e-1';

const petition = (over: Partial<Petition> = {}): Petition => ({
  id: 'e-1',
  titleEn: 'Ferry services · Ice',
  titleFr: 'Traversiers · Glace',
  categoryEn: 'Transportation',
  categoryFr: 'Transports',
  askEn: 'Run the ferry.',
  askFr: 'Maintenir l’accès à l’île.',
  groundsEn: [],
  groundsFr: [],
  sponsor: 'Wren Halvorwick',
  sponsorRiding: '',
  signatures: 12_345,
  countedAt: '2026-10-01T20:00:00-04:00',
  breakdown: null,
  opensAt: null,
  closesAt: '2026-12-01T09:00:00-05:00',
  url: PAGE,
  urlFr: 'https://www.noscommunes.ca/petitions/fr/Petition/Details?Petition=e-1',
  signUrlEn: PAGE,
  signUrlFr: PAGE,
  ...over,
});

describe('a post', () => {
  test('states the count with its day, and asks nothing of the reader', () => {
    expect(wholePost(postOf(petition(), 'en', 'live'))).toBe(
      `House of Commons petition e-1: Ferry services · Ice. 12,345 validated signatures as of Oct.\u00a01, 2026. ${PAGE}`,
    );
    expect(postOf(petition(), 'fr', 'live')).toEqual({
      text: 'Pétition e-1 à la Chambre des communes\u00a0: Traversiers · Glace. 12\u00a0345 signatures validées au 1er\u00a0oct. 2026.',
      url: petition().urlFr,
    });
  });

  test('is marked in a rehearsal', () => {
    expect(postOf(petition(), 'en', 'rehearsal').text).toMatch(/^\[Rehearsal/);
  });

  test('is counted as each network counts', () => {
    const post = { text: 'é…\u202f🍁 canada.ca', url: 'https://example.org/a-link-longer-than-23' };
    expect(NETWORKS.map(({ name, lengthOf }) => `${name} ${lengthOf(post)}`)).toEqual([
      'Bluesky 56',
      'Threads 63',
      'X 64',
    ]);
  });

  test.each(['Ferry services · ', '渡', '🍁', '👩‍👩‍👧', 'e\u0301', 'canada.ca '])(
    'cuts a long title of "%s", and never the count or the link',
    (piece) => {
      for (const language of ['en', 'fr'] as const) {
        const post = postOf(petition({ titleEn: piece.repeat(400), titleFr: '' }), language, 'rehearsal');
        expect(NETWORKS.filter(({ limit, lengthOf }) => lengthOf(post) > limit)).toEqual([]);
        expect(post.text).toMatch(/\S… 12.345 /);
        expect(post.text).toContain(piece.normalize('NFC').slice(0, 2));
        expect(post.url).toMatch(/Petition=e-1$/);
      }
    },
  );

  test('reaches each composer whole, whatever its title holds', () => {
    const post = postOf(petition({ titleEn: '<b>"A" & B</b> #1 + =SUM(A1)&url=x' }), 'en', 'live');
    for (const { composerOf } of NETWORKS) {
      const values = composerOf(post)
        .split('?')[1]
        ?.split('&')
        .map((pair) => decodeURIComponent(pair.split('=')[1] ?? ''));
      expect(values?.join(' ')).toBe(wholePost(post));
    }
  });
});

describe('the list', () => {
  const petitions = [
    petition({ id: 'e-1', signatures: 5 }),
    petition({
      id: 'e-22',
      signatures: 9,
      titleEn: 'Lighthouses',
      categoryEn: 'Heritage',
      categoryFr: '',
      askFr: '',
    }),
    petition({
      id: 'e-3',
      signatures: 7,
      closesAt: '2026-11-01T09:00:00-05:00',
      categoryFr: '',
      askFr: '',
      sponsor: 'Éloi Varnombre',
    }),
  ];
  const ids = (filter: Partial<PetitionFilter>): string =>
    filterPetitions(petitions, { query: '', category: null, order: 'mostSigned', ...filter })
      .map(({ id }) => id)
      .join();

  test.each<[Partial<PetitionFilter>, string]>([
    [{}, 'e-22,e-3,e-1'],
    [{ order: 'closingSoon' }, 'e-3,e-22,e-1'],
    [{ category: 'Transportation' }, 'e-3,e-1'],
    [{ query: 'LIGHTH' }, 'e-22'],
    [{ query: 'eloi' }, 'e-3'],
    [{ query: 'ile' }, 'e-1'],
    [{ query: "l'île" }, 'e-1'],
    [{ query: 'e-22' }, 'e-22'],
    [{ query: 'e22' }, 'e-22'],
    [{ query: 'lighthouses', category: 'Transportation' }, ''],
  ])('filtered by %j is %s', (filter, expected) => {
    expect(ids(filter)).toBe(expected);
  });

  test('names a category in French when any of its petitions does', () => {
    expect(categoriesOf(petitions, 'fr')).toEqual([
      { key: 'Heritage', name: 'Heritage', count: 1 },
      { key: 'Transportation', name: 'Transports', count: 2 },
    ]);
  });

  test('loses a petition at its closing time, unless it is a saved file', () => {
    const closesMs = Date.parse(petition().closesAt);
    expect([isOpen(petition(), 'live', closesMs - 1), isOpen(petition(), 'live', closesMs)]).toEqual([
      true,
      false,
    ]);
    expect(isOpen(petition(), 'saved', closesMs)).toBe(true);
  });
});

test.each([
  'http://www.ourcommons.ca/',
  'https://www.ourcommons.ca.example.org/',
  'https://www.ourcommons.ca@example.org/',
  'https://notourcommons.ca/',
  'https://example.org/https://www.ourcommons.ca/',
  'javascript:alert(1)',
])("%s is not the House's", (url) => {
  expect([isHouseUrl(PAGE), isHouseUrl(url)]).toEqual([true, false]);
});
