// `npm run dev`: builds and starts the dev server, then the app's bundler, and stops both together.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const os = require('node:os');
const path = require('node:path');
const { setTimeout: delay } = require('node:timers/promises');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache', 'dev');
const SERVER_PATH = path.join(
  OUTPUT_DIRECTORY,
  process.platform === 'win32' ? 'server.exe' : 'server',
);
const POLL_INTERVAL_MS = 250;
const CONNECT_TIMEOUT_MS = 5000;

const {
  DATABASE_URL = 'postgres://127.0.0.1:5432/karwan_dev',
  REDIS_URL = 'redis://127.0.0.1:6379/0',
  HTTP_ADDR = ':8080',
  APP_PORT = '8081',
  SIMULATOR_PORT = '8082',
} = process.env;
const PUBLIC_URL =
  process.env.PUBLIC_URL ?? `http://${findNetworkAddress()}:${HTTP_ADDR.split(':').pop()}`;
const SIMULATOR_URL = `http://127.0.0.1:${SIMULATOR_PORT}`;

const children = new Set();
let isStopping = false;

/** The address at which a phone on the same network reaches this machine. */
function findNetworkAddress() {
  const addresses = Object.values(os.networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1'
  );
}

async function checkService({ name, variable, url, defaultPort }) {
  if (!URL.canParse(url)) {
    throw new Error(`${variable} is not a URL.`);
  }
  const { hostname, port } = new URL(url);
  if (!hostname) {
    return; // A Unix socket, which the server checks itself.
  }
  const socket = net.connect(port || defaultPort, hostname.replace(/^\[|\]$/g, ''));
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
  } catch {
    throw new Error(
      `${name} is not running at ${hostname}:${port || defaultPort}. Start it, or set ${variable}.`,
    );
  } finally {
    socket.destroy();
  }
}

/** Resolves when the command exits, and rejects when it fails by itself. */
function runCommand(command, commandArguments, options) {
  const child = spawn(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  children.add(child);
  return new Promise((resolve, reject) => {
    child.on('error', () =>
      reject(new Error(`${command} is not on PATH. The README lists what to have first.`)),
    );
    child.on('exit', (exitCode) => {
      children.delete(child);
      if (exitCode === 0 || isStopping) {
        resolve();
      } else {
        reject(new Error(`${path.basename(command)} exited with code ${exitCode}.`));
      }
    });
  });
}

function stopChildren() {
  isStopping = true;
  children.forEach((child) => child.kill('SIGTERM'));
}

function runServer() {
  const env = {
    STORAGE_DIR: path.join(OUTPUT_DIRECTORY, 'storage', new URL(DATABASE_URL).pathname),
    ...process.env,
    DATABASE_URL,
    REDIS_URL,
    HTTP_ADDR,
    PUBLIC_URL,
    SIMULATOR_ADDR: new URL(SIMULATOR_URL).host,
  };
  return runCommand(SERVER_PATH, [], { env, stdio: ['ignore', 'inherit', 'inherit'] });
}

/** Resolves with the seeded users, or with null when the run stops first. */
async function waitForServer() {
  while (!isStopping) {
    const response = await fetch(`${SIMULATOR_URL}/api/state`).catch(() => null);
    if (response?.ok) {
      return (await response.json()).users;
    }
    await delay(POLL_INTERVAL_MS);
  }
  return null;
}

async function runApp() {
  const users = await waitForServer();
  if (!users) {
    return;
  }
  console.log(`
  App in a browser     http://localhost:${APP_PORT}
  App on a phone       ${findNetworkAddress()}:${APP_PORT}, from a development build (docs/app.md)
  API                  ${PUBLIC_URL}
  Customer simulator   ${SIMULATOR_URL}

  Sign in as ${users.map(({ email, role }) => `${email} (${role})`).join(', ')}.
  The code appears here and in the simulator. Ctrl+C stops everything.
`);
  const env = { EXPO_OFFLINE: '1', ...process.env, EXPO_PUBLIC_API_URL: PUBLIC_URL };
  await runCommand(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', APP_PORT],
    { env },
  );
}

async function startDevelopment() {
  await checkService({
    name: 'PostgreSQL',
    variable: 'DATABASE_URL',
    url: DATABASE_URL,
    defaultPort: 5432,
  });
  await checkService({ name: 'Redis', variable: 'REDIS_URL', url: REDIS_URL, defaultPort: 6379 });
  console.log('Compiling the server. The first time, this takes a few minutes.');
  await runCommand('go', ['-C', 'server', 'build', '-o', SERVER_PATH, './dev']);
  if (!isStopping) {
    console.log('Preparing the database.');
    await Promise.race([runServer(), runApp()]);
  }
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, stopChildren);
}
startDevelopment()
  .catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(stopChildren);
