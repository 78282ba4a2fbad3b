module.exports = (api) => {
  const underJest = api.env('test');
  return {
    presets: ['babel-preset-expo'],
    // Metro handles import() itself; Jest needs it turned into require().
    plugins: underJest ? ['@babel/plugin-transform-dynamic-import'] : [],
  };
};
