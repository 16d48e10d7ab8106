import { execFileSync } from 'node:child_process';
import { checkBundle } from '../../scripts/bundle-faults';

// In a process of its own, because Jest would put the compiler itself through Babel.
const checkSample = (name) => {
  const call = `require('./scripts/worklet-faults').checkWorklets(['tests/phone/samples/${name}.ts'])`;
  return JSON.parse(execFileSync(process.execPath, ['--print', `JSON.stringify(${call})`], { encoding: 'utf8' }));
};

const faultsIn = (name) =>
  checkSample(name)
    .faults.map((line) => line.split(': ')[1])
    .sort();

test('the worklet check passes worklets that call worklets or hand over to the JS thread', () => {
  expect(checkSample('sound-worklets')).toEqual({ count: 5, callbacks: 2, faults: [] });
});

test('the worklet check names each thing that would crash a phone', () => {
  expect(faultsIn('crashing-worklets')).toEqual([
    'LIMIT is defined after the worklet that uses it',
    'double is not a worklet',
    'onDone is not a worklet',
    'refreshClock is not a worklet',
    'scale.invert is not a worklet',
    'spanMiddle is not a worklet',
  ]);
});

test('the worklet check names each thing that would take a gesture off the UI thread', () => {
  expect(faultsIn('slow-gestures')).toEqual([
    'onBegin has a callback that is not a worklet',
    'onEnd has a callback that is not a worklet',
    'onStart has a callback that is not a worklet',
    'onUpdate has a callback that is not a worklet',
    'runOnJS moves its gesture to the JS thread',
  ]);
});

describe('the bundle check', () => {
  const SOUND = ['/index.ts', '/src/features/health/health.platform.ios.ts', '/node_modules/any/index.web.js'];

  test('passes a sound bundle, and fails one without its health store', () => {
    expect(checkBundle('ios', SOUND)).toEqual([]);
    expect(checkBundle('ios', ['/index.ts'])).toEqual([expect.stringContaining('lacks')]);
  });

  test.each([
    'src/features/health/browser/embedded-store.ts',
    'src/lib/font-scale.web.ts',
    'src/features/health/android/client.ts',
    'tests/support/memory-health-store.ts',
  ])('fails an iOS bundle with %s', (source) => {
    expect(checkBundle('ios', [...SOUND, `/${source}`])).toEqual([`The ios bundle holds ${source}`]);
  });
});
