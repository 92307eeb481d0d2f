import type { ActivityProps } from '@election-tracker/core/alerts/activity';

let serial = 0;

export class FakeActivity {
  readonly id = `activity-${++serial}`;
  readonly token = String(serial).padStart(32, 'b');
  props: ActivityProps | undefined;
  staleDate: Date | undefined;
  ended: string | undefined;

  constructor(props?: ActivityProps, staleDate?: Date) {
    this.props = props;
    this.staleDate = staleDate;
  }

  getId = (): string => this.id;
  getPushToken = async (): Promise<string> => this.token;
  addPushTokenListener = () => ({ remove: () => undefined });
  update = async (props: ActivityProps, staleDate?: Date) => void Object.assign(this, { props, staleDate });
  end = async (ended: string, props = this.props) => void Object.assign(this, { ended, props });
}

/** What the app has handed to the widget extension. */
export const extension = {
  snapshots: new Map<string, Record<string, unknown>>(),
  activities: [] as FakeActivity[],
  announceStartToken: undefined as ((event: { activityPushToStartToken: string }) => void) | undefined,
};

export const widgetsModule = {
  createWidget: (name: string) => ({
    updateSnapshot: (props: Record<string, unknown>) => extension.snapshots.set(name, props),
  }),
  createLiveActivity: () => ({
    start(props: ActivityProps, _url?: string, staleDate?: Date) {
      extension.activities.push(new FakeActivity(props, staleDate));
      return extension.activities.at(-1);
    },
    getInstances: () => extension.activities.filter(({ ended }) => ended === undefined),
  }),
  addPushToStartTokenListener: (listener: typeof extension.announceStartToken) =>
    Object.assign(extension, { announceStartToken: listener }),
};
