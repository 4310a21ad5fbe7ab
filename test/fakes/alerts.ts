/** Delivers by the clock, whether or not the app is running. */
export function createFakeAlerts() {
  let scheduled = [];
  let tapListener = null;
  let launchTap = null;

  const alerts = {
    allowed: false,
    /** What the baker answers when prompted. */
    answer: true,
    exact: true,
    pending: () => scheduled.filter(({ at }) => at > Date.now()),
    delivered: () => scheduled.filter(({ at }) => at <= Date.now()),
    tap(alert) {
      if (tapListener) tapListener(alert);
      else launchTap = alert;
    },

    isAllowed: async () => alerts.allowed,
    requestPermission: jest.fn(async () => {
      alerts.allowed = await alerts.answer;
      return alerts.allowed;
    }),
    isExact: async () => alerts.exact,
    requestExact: jest.fn(async () => {}),
    async replacePending(kind, wanted) {
      const others = alerts.pending().filter((alert) => alert.kind !== kind);
      const accepted = wanted.filter(({ at }) => alerts.allowed && at > Date.now());
      scheduled = [...alerts.delivered(), ...others, ...accepted];
    },
    async dismissDelivered() {
      scheduled = alerts.pending();
    },
    onTap(listener) {
      tapListener = listener;
      if (launchTap) listener(launchTap);
      launchTap = null;
      return () => {
        tapListener = null;
      };
    },
  };
  return alerts;
}

export function createFakeAlarm() {
  const alarm = {
    ringing: null,
    preview: jest.fn(),
    ring(sound) {
      alarm.ringing = sound;
    },
    stop() {
      alarm.ringing = null;
    },
  };
  return alarm;
}
