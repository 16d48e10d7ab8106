const NOT_ON_PHONES = [/^src\/features\/health\/browser\//, /\.web\.\w+$/, /^(tests|e2e|bench)\//];

const OTHER_PHONE = { ios: 'android', android: 'ios' };

/** What is wrong with a phone bundle, given the `sources` of its source map. */
exports.checkBundle = (platform, sources) => {
  const ours = sources.filter((source) => !source.includes('node_modules')).map((source) => source.replace(/^\//, ''));
  const banned = [...NOT_ON_PHONES, new RegExp(`[./]${OTHER_PHONE[platform]}[./]`)];
  // Without this, a change in how source maps name files would pass unseen.
  const adapter = `src/features/health/health.platform.${platform}.ts`;
  return [
    ...(ours.includes(adapter) ? [] : [`The ${platform} bundle lacks ${adapter}`]),
    ...ours
      .filter((source) => banned.some((pattern) => pattern.test(source)))
      .map((source) => `The ${platform} bundle holds ${source}`),
  ];
};
