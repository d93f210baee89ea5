import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const TOOLING_SOURCE = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*\.test\./;

function listBundleSources(platform: string): string[] {
  const directory = join('dist/_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        (JSON.parse(readFileSync(join(directory, fileName), 'utf8')) as { sources: string[] }).sources,
    );
}

for (const platform of ['android', 'ios']) {
  const sources = listBundleSources(platform);
  // Without this, a change in how source maps write paths would make the check below pass for any bundle.
  if (!sources.includes('/App.tsx')) throw new Error(`The ${platform} source map does not list /App.tsx`);

  const toolingSources = sources.filter((source) => TOOLING_SOURCE.test(source));
  if (toolingSources.length > 0)
    throw new Error(`The ${platform} release bundle contains ${toolingSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} modules, none from development or test code`);
}
