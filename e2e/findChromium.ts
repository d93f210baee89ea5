import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const path =
    (process.env.CHROMIUM_PATH as string | undefined) ??
    COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!path) throw new Error(`None of ${COMMANDS.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  return path;
}
