// Exports the Android and iOS bundles, prints their sizes, and fails if one holds development code.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const TARGET_MEGABYTES = 6;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|node_modules\/react-native-web)\/|\.test\.js$/;

function exportBundles() {
  execFileSync(
    'npx',
    ['expo', 'export', '--platform', 'android', '--platform', 'ios', '--source-maps'],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function readJson(name) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, name), 'utf8'));
}

function checkBundle(platform, bundleName) {
  const megabytes = fs.statSync(path.join(OUTPUT_DIRECTORY, bundleName)).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of bytecode (target: under ${TARGET_MEGABYTES} MB)`,
  );

  const sources = readJson(`${bundleName}.map`).sources.map((source) =>
    source.replace(ROOT_DIRECTORY, ''),
  );
  // Without this, a change in the form of the paths would let every bundle pass.
  if (!sources.includes('/src/App.js')) {
    throw new Error(`the ${platform} source map does not list /src/App.js`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `the ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
    );
  }
}

exportBundles();
Object.entries(readJson('metadata.json').fileMetadata).forEach(([platform, { bundle }]) =>
  checkBundle(platform, bundle),
);
