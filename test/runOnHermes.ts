import { spawnSync } from 'node:child_process';

const BINARY_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermes',
  darwin: 'osx-bin/hermes',
  win32: 'win64-bin/hermes.exe',
};

const HERMES_PATH = require.resolve(`hermes-engine-cli/${BINARY_PATHS[process.platform]}`);

/** Runs `script` on the Hermes command line, and returns what it prints. */
export function runOnHermes(script: string, flags: string[] = []): { stdout: string; stderr: string } {
  const { status, error, stdout, stderr } = spawnSync(HERMES_PATH, ['-w', ...flags, '-'], {
    input: script,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) throw new Error(`Hermes exited with status ${status}: ${stderr}`, { cause: error });
  return { stdout, stderr };
}
