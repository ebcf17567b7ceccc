import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';

export const { resolve: resolveModule } = createRequire(import.meta.url);

/** Runs Node with `nodeArguments`, and resolves to its exit code. */
export async function runNode(nodeArguments, { env, ...options } = {}) {
  const child = spawn(process.execPath, nodeArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
  const stopChild = () => child.kill();
  process.on('SIGTERM', stopChild).on('SIGINT', stopChild);
  const [exitCode] = await once(child, 'exit');
  process.off('SIGTERM', stopChild).off('SIGINT', stopChild);
  return exitCode ?? 1;
}

export const runExpo = (projectDirectory, expoArguments, { env, ...options } = {}) =>
  runNode([resolveModule('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    // The Expo CLI then needs no account and no internet. EXPO_OFFLINE=0 overrides it.
    env: { EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1', EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
