// Runs the Expo CLI without its telemetry or its calls to Expo's servers.
import { spawnSync } from 'node:child_process';

const { status } = spawnSync(process.execPath, ['node_modules/expo/bin/cli', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
process.exit(status ?? 1);
