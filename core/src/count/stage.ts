import { STAGES, type Stage } from '../model/contest.ts';

export const stageOrder = (stage: Stage): number => STAGES.indexOf(stage);

/** Whether an officer or a judge has vouched for the figures. */
export const isOfficial = (stage: Stage): boolean => stage === 'validated' || stage === 'recounted';

export const isOpen = (stage: Stage): boolean => stage === 'notStarted' || stage === 'counting';

/** The stage of an unofficial count. 0 of 0 polls is not complete, and a full poll count is not validated. */
export function unofficialStage(
  pollsReported: number | null,
  pollsTotal: number | null,
  votes: number,
): Stage {
  if (!pollsReported && votes === 0) return 'notStarted';
  return pollsReported && pollsReported === pollsTotal ? 'complete' : 'counting';
}
