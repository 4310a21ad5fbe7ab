export function createFakeSystem(language) {
  const listeners = new Set();
  let isForeground = true;
  const system = {
    language,
    awakeFor: new Set(),
    openSettings: jest.fn(),
    isForeground: () => isForeground,
    onForegroundChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    keepAwake(reason) {
      system.awakeFor.add(reason);
      return () => system.awakeFor.delete(reason);
    },
    setForeground(value) {
      isForeground = value;
      for (const listener of listeners) listener(value);
    },
  };
  return system;
}
