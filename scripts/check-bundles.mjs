// Checks what `npm run build:phones` wrote, and the worklets in the source.
import { readdirSync, readFileSync } from 'node:fs';
import { checkBundle } from './bundle-faults.js';
import { checkWorklets } from './worklet-faults.js';

const sourcesOf = (platform) => {
  const folder = `build/phones/_expo/static/js/${platform}`;
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(`${folder}/${name}`, 'utf8')).sources);
};

const worklets = checkWorklets();
const faults = [
  ...['ios', 'android'].flatMap((platform) => checkBundle(platform, sourcesOf(platform))),
  ...worklets.faults,
  // Without this, a change in the library's types would pass unseen.
  ...(worklets.callbacks ? [] : ['No gesture callback was found']),
];

console.log(
  faults.join('\n') ||
    `Both phone bundles, ${worklets.count} worklets and ${worklets.callbacks} gesture callbacks are sound.`,
);
process.exitCode = faults.length ? 1 : 0;
