import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline, and throws if it fails. Only its warnings and errors are shown. */
export function runExpo(commandArguments: string[], projectDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
