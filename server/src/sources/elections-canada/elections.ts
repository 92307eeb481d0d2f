import type { Address, ElectionEntry } from '../../catalogue/entries.ts';

const NIGHT_SITE = 'https://enr.elections.ca';
const REPORTS = 'https://www.elections.ca/res/rep/off';
const CHECKED_ON = '2027-01-06';

/** The two addresses of an election night. `eds` is needed when the landing page does not list the ridings. */
export function nightAddresses(site = NIGHT_SITE, eds?: string): Address[] {
  return [
    { format: 'elections-canada-download', url: `${site}/DownloadResults.aspx`, when: 'live' },
    {
      format: 'elections-canada-page',
      url: `${site}/ElectoralDistricts.aspx`,
      when: 'live',
      ...(eds && { options: { eds } }),
    },
  ];
}

export function tableAddresses(folder: string): Address[] {
  return [11, 12].map((table) => ({
    format: `elections-canada-table${table}`,
    url: `${folder}/data_donnees/table_tableau${table}.csv`,
    when: 'lasting',
  }));
}

function general(
  date: string,
  mapId: string,
  report: string,
  validVotes: number,
  recounts: string[] = [],
): ElectionEntry {
  return {
    id: `fed${date.slice(0, 4)}`,
    jurisdiction: 'federal',
    kind: 'general',
    date,
    mapId,
    validVotes,
    recounts,
    sourceUrl: `${REPORTS}/${report}/table12E.html`,
    addresses: tableAddresses(`${REPORTS}/${report}`),
    checkedOn: CHECKED_ON,
  };
}

/** Until its report is published, months later, a by-election is only on the election-night site. */
function byElection(date: string, ridingCodes: string[], report?: string): ElectionEntry {
  const pollByPoll = (code: string): Address => ({
    format: 'elections-canada-poll-by-poll',
    url: `${REPORTS}/${report}/data_donnees/pollresults_resultatsbureau${code}.csv`,
    when: 'lasting',
  });
  return {
    id: `fed-by-${date}`,
    jurisdiction: 'federal',
    kind: 'by',
    date,
    ridingCodes,
    mapId: date < '2025' ? 'ca-2013' : 'ca-2023',
    sourceUrl: report ? `${REPORTS}/${report}/table12E.html` : `${NIGHT_SITE}/`,
    addresses: report ? ridingCodes.map(pollByPoll) : nightAddresses(),
    checkedOn: CHECKED_ON,
  };
}

export const elections: ElectionEntry[] = [
  byElection('2026-12-07', ['24037', '24065', '24066', '35015', '35095', '47014']),
  byElection('2026-08-31', ['24018', '35007', '59022']),
  byElection('2026-04-13', ['24073', '35096', '35112'], 'ovr_2026/64'),
  byElection('2025-08-18', ['48002'], 'ovr_2025/63'),
  {
    ...general('2025-04-28', 'ca-2023', 'ovrGE45/62', 19_641_663, ['10007', '24073', '35060', '35118']),
    outcomes: {
      24073: {
        kind: 'annulled',
        noteEn: 'The Supreme Court of Canada annulled this election.',
        noteFr: 'La Cour suprême du Canada a annulé cette élection.',
        sourceUrl: `${REPORTS}/ovr_2026/64/table12E.html`,
        followedBy: { contestId: 'fed-by-2026-04-13-24073', date: '2026-04-13' },
      },
    },
  },
  byElection('2024-12-16', ['59007'], 'ovr_2024d/60'),
  byElection('2024-09-16', ['24037', '46005'], 'ovr_2024c/59'),
  byElection('2024-06-24', ['35090'], 'ovr_2024b/58'),
  byElection('2024-03-04', ['35023'], 'ovr_2024/57'),
  general('2021-09-20', 'ca-2013', 'ovr2021app/53', 17_034_243, ['24021', '24076']),
  general('2019-10-21', 'ca-2013', 'ovr2019app/51', 18_170_880),
  {
    id: 'fed2015',
    jurisdiction: 'federal',
    kind: 'general',
    date: '2015-10-19',
    mapId: 'ca-2013',
    sourceUrl: 'https://www.elections.ca/content.aspx?section=ele&document=index&lang=e',
    checkedOn: CHECKED_ON,
  },
];
