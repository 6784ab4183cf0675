module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // SQLite migrations are imported as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
