import { NEUTRAL_COLOUR } from '@election-tracker/core/model/party';
import type { PartyEntry } from '../../catalogue/entries.ts';

type Pair = readonly [en: string, fr: string];

function party(
  slug: string,
  colour: string,
  name: Pair,
  short: Pair,
  letters: Pair,
  labels: string[],
): PartyEntry {
  return {
    id: `ca-${slug}`,
    jurisdiction: 'federal',
    colour,
    labels,
    independent: slug === 'ind' || slug === 'none',
    nameEn: name[0],
    nameFr: name[1],
    shortEn: short[0],
    shortFr: short[1],
    lettersEn: letters[0],
    lettersFr: letters[1],
  };
}

/** A party that keeps its ballot names, and has no customary colour. */
const minor = (slug: string, name: Pair, letters: Pair, ...labels: string[]): PartyEntry =>
  party(slug, NEUTRAL_COLOUR, name, name, letters, [...name, ...labels]);

/** Labels are the ballot names in Elections Canada's files from 2015 to 2026, and the House's caucus names. Checked on 2027-01-06. */
export const parties: PartyEntry[] = [
  party(
    'lib',
    '#D71920',
    ['Liberal Party', 'Parti libéral'],
    ['Liberal', 'Libéral'],
    ['LIB', 'PLC'],
    ['Liberal', 'Libéral', 'Liberal Party of Canada', 'Parti libéral du Canada', 'LPC'],
  ),
  party(
    'con',
    '#1A4782',
    ['Conservative Party', 'Parti conservateur'],
    ['Conservative', 'Conservateur'],
    ['CON', 'PCC'],
    ['Conservative', 'Conservateur', 'Conservative Party of Canada', 'Parti conservateur du Canada', 'CPC'],
  ),
  party(
    'bq',
    '#33B2CC',
    ['Bloc Québécois', 'Bloc Québécois'],
    ['Bloc', 'Bloc'],
    ['BQ', 'BQ'],
    ['Bloc Québécois'],
  ),
  party(
    'ndp',
    '#F37021',
    ['New Democratic Party', 'Nouveau Parti démocratique'],
    ['NDP', 'NPD'],
    ['NDP', 'NPD'],
    ['NDP-New Democratic Party', 'NPD-Nouveau Parti démocratique', 'NDP', 'NPD'],
  ),
  party(
    'green',
    '#3D9B35',
    ['Green Party', 'Parti vert'],
    ['Green', 'Vert'],
    ['GRN', 'PV'],
    ['Green Party', 'Parti Vert', 'Green Party of Canada', 'Le Parti Vert du Canada', 'GPC'],
  ),
  party(
    'ppc',
    '#5E4B9B',
    ['People’s Party', 'Parti populaire'],
    ['PPC', 'PPC'],
    ['PPC', 'PPC'],
    [
      "People's Party - PPC",
      'Parti populaire - PPC',
      "People's Party",
      "People's Party of Canada",
      'Parti populaire du Canada',
    ],
  ),
  party(
    'ind',
    NEUTRAL_COLOUR,
    ['Independent', 'Indépendant(e)'],
    ['Independent', 'Indépendant(e)'],
    ['IND', 'IND'],
    ['Independent', 'Indépendant', 'Indépendant(e)'],
  ),
  minor('none', ['No Affiliation', 'Aucune appartenance'], ['N.A.', 'A.A.']),
  minor('animal', ['Animal Protection Party', 'Parti Protection Animaux'], ['APP', 'PPA']),
  minor('centrist', ['Centrist', 'Centriste'], ['CEN', 'CEN'], 'Centrist Party of Canada'),
  minor('cff', ["CFF - Canada's Fourth Front", 'QFC - Quatrième front du Canada'], ['CFF', 'QFC']),
  minor(
    'chp',
    ['Christian Heritage Party', 'Parti de l’Héritage Chrétien'],
    ['CHP', 'PHC'],
    'Christian Heritage Party of Canada',
  ),
  minor('communist', ['Communist', 'Communiste'], ['COM', 'COM']),
  minor('free', ['Free Party Canada', 'Parti Libre Canada'], ['FREE', 'LIBRE']),
  minor('future', ['Canadian Future Party', 'Parti Avenir Canadien'], ['CFP', 'PAC'], 'CFP'),
  minor('libertarian', ['Libertarian', 'Libertarien'], ['LTN', 'LTN']),
  minor('marijuana', ['Marijuana Party', 'Parti Marijuana'], ['MAR', 'MAR'], 'Radical Marijuana'),
  minor('ml', ['Marxist-Leninist', 'Marxiste-Léniniste'], ['ML', 'ML'], 'ML'),
  minor('nationalist', ['Nationalist', 'Nationaliste'], ['NAT', 'NAT']),
  minor('nca', ['National Citizens Alliance', 'Alliance Nationale Citoyens'], ['NCA', 'ANC']),
  minor('pc', ['PC Party', 'Parti PC'], ['PC', 'PC']),
  minor('rhino', ['Parti Rhinocéros Party', 'Parti Rhinocéros Party'], ['RHI', 'RHI'], 'Rhinoceros'),
  minor('stop-climate-change', ['Stop Climate Change', 'Arrêtons le changement climatique'], ['SCC', 'ACC']),
  minor('united', ['United Party of Canada (UP)', 'Parti Uni du Canada (UP)'], ['UP', 'UP']),
  minor('vcp', ['VCP', 'CAC'], ['VCP', 'CAC']),
];
