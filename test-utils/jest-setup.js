// Looked up late, so that test files that open no diary do not load every service.
afterAll(() => globalThis.cleanUpTestDiaries?.());
