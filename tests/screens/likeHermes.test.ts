test('the screens are tested without the built-ins that the phones lack', () => {
  expect(['FinalizationRegistry', 'SharedArrayBuffer', 'Intl'].filter((name) => name in globalThis)).toEqual([]);
  expect('toSorted' in []).toBe(false);
  expect('toReversed' in new Int32Array()).toBe(false);
});
