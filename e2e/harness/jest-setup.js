afterEach(() => globalThis.closeOpenApps?.());
