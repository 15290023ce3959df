import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { promisify } from 'node:util';
import serveStatic from 'serve-static';

import { BUNDLED_API_HOST, ROOT_DIRECTORY, setUrls } from './environment';

const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432';
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache', 'e2e');
const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev', 'dist');
const STORAGE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'storage');
const SERVER_PATH = path.join(OUTPUT_DIRECTORY, 'server');
const LOG_PATH = path.join(OUTPUT_DIRECTORY, 'server.log');
const STARTUP_TIMEOUT_MS = 300_000;
const POLL_INTERVAL_MS = 250;

const runCommand = promisify(execFile);

function exportApp() {
  return runCommand('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: path.dirname(WEB_DIRECTORY),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: `http://${BUNDLED_API_HOST}` },
  });
}

function buildServer() {
  return runCommand('go', ['-C', 'server', 'build', '-o', SERVER_PATH, './dev'], {
    cwd: ROOT_DIRECTORY,
  });
}

async function listenOnFreePort(requestListener) {
  const server = http.createServer(requestListener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { server, address: `127.0.0.1:${server.address().port}` };
}

async function findFreeAddresses(count) {
  const listeners = await Promise.all(Array.from({ length: count }, () => listenOnFreePort()));
  await Promise.all(listeners.map(({ server }) => once(server.close(), 'close')));
  return listeners.map(({ address }) => address);
}

function serveApp() {
  const serveFile = serveStatic(WEB_DIRECTORY);
  return listenOnFreePort((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
}

function startServer(apiAddress, simulatorAddress) {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname = `/karwan_e2e_${process.pid}_${Date.now()}`;
  const log = fs.openSync(LOG_PATH, 'w');
  return spawn(SERVER_PATH, ['-temporary'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: ['ignore', log, log],
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl.href,
      HTTP_ADDR: apiAddress,
      PUBLIC_URL: `http://${apiAddress}`,
      SIMULATOR_ADDR: simulatorAddress,
      STORAGE_DIR: STORAGE_DIRECTORY,
    },
  });
}

async function waitUntilReady(serverProcess, simulatorUrl) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (serverProcess.exitCode === null && Date.now() < deadline) {
    const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
    const response = await fetch(`${simulatorUrl}/api/state`, { signal }).catch(() => null);
    if (response?.ok) {
      return;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(
    `the dev server did not start:\n${fs.readFileSync(LOG_PATH, 'utf8').slice(-2000)}`,
  );
}

/** Serves the web export and starts the dev server on free ports, with a database of its own. */
export default async function setUpServers() {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all([exportApp(), buildServer()]);

  const app = await serveApp();
  const [apiAddress, simulatorAddress] = await findFreeAddresses(2);
  const urls = {
    app: `http://${app.address}`,
    api: `http://${apiAddress}`,
    simulator: `http://${simulatorAddress}`,
  };
  const serverProcess = startServer(apiAddress, simulatorAddress);
  const exited = once(serverProcess, 'exit');

  async function tearDownServers() {
    app.server.close();
    serverProcess.kill('SIGTERM');
    await exited;
    fs.rmSync(STORAGE_DIRECTORY, { recursive: true, force: true });
  }

  try {
    await waitUntilReady(serverProcess, urls.simulator);
  } catch (error) {
    await tearDownServers();
    throw error;
  }
  setUrls(urls);
  return tearDownServers;
}
