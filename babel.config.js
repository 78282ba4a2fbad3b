module.exports = (api) => {
  const underJest = api.env('test');
  // The command-line Hermes that tests and benchmarks use is older than the one React Native ships.
  const forOldHermes = api.cache.using(() => Boolean(process.env.OLD_HERMES));
  return {
    presets: [['babel-preset-expo', forOldHermes ? { unstable_transformProfile: 'hermes-v0' } : {}]],
    // Metro handles import() itself; Jest needs it turned into require().
    plugins: underJest ? ['@babel/plugin-transform-dynamic-import'] : [],
  };
};
