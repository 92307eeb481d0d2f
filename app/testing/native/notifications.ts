type Listener<Event> = (event: Event) => void;

interface Tap {
  readonly notification: { readonly request: { readonly content: { readonly data: unknown } } };
}

export const tapOf = (data: unknown): Tap => ({ notification: { request: { content: { data } } } });

const fresh = () => ({
  granted: false,
  canAskAgain: true,
  /** What the user answers when asked. */
  allows: true,
  token: 'a1'.repeat(32),
  tokenRequests: 0,
  channels: new Map<string, string>(),
  launchedBy: null as Tap | null,
});

/** The state of the phone's notification service, for a test to set and read. */
export const notifications = {
  ...fresh(),
  tapListeners: new Set<Listener<Tap>>(),
  tokenListeners: new Set<Listener<{ data: string }>>(),
  reset: (): void => void Object.assign(notifications, fresh()),
};

function listen<Event>(listeners: Set<Listener<Event>>, listener: Listener<Event>) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

const permission = async () => ({ granted: notifications.granted, canAskAgain: notifications.canAskAgain });

export const notificationsModule = {
  AndroidImportance: { DEFAULT: 5 },
  getPermissionsAsync: permission,
  requestPermissionsAsync() {
    if (notifications.canAskAgain)
      Object.assign(notifications, { granted: notifications.allows, canAskAgain: false });
    return permission();
  },
  async getDevicePushTokenAsync() {
    notifications.tokenRequests += 1;
    for (const listener of notifications.tokenListeners) listener({ data: notifications.token });
    return { data: notifications.token };
  },
  setNotificationChannelAsync: async (id: string, { name }: { name: string }) =>
    notifications.channels.set(id, name),
  setNotificationHandler: () => undefined,
  getLastNotificationResponse: () => notifications.launchedBy,
  clearLastNotificationResponse: () => Object.assign(notifications, { launchedBy: null }),
  addNotificationResponseReceivedListener: (listener: Listener<Tap>) =>
    listen(notifications.tapListeners, listener),
  addPushTokenListener: (listener: Listener<{ data: string }>) =>
    listen(notifications.tokenListeners, listener),
};
