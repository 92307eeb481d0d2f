import type * as Ios from './live-activity';

export const hasLiveActivity: boolean = false;
export const onActivityTokens: typeof Ios.onActivityTokens = () => undefined;
export const activityTokens: typeof Ios.activityTokens = async () => ({});
export const endActivity: typeof Ios.endActivity = async () => undefined;
export const syncActivity: typeof Ios.syncActivity = async () => undefined;
