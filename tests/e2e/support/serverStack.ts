import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { expect } from '@playwright/test';

import { SERVER_COMMANDS, SERVER_DIRECTORY } from '../../../dev/serverCommands';

const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const JALON_CLI = path.join(SERVER_DIRECTORY, '.venv/bin/jalon');
const STARTUP_TIMEOUT_MS = 60_000;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function stopProcess(child) {
  if (child.exitCode !== null || child.signalCode !== null) return;
  child.kill('SIGKILL');
  await once(child, 'exit');
}

/** DATABASE_URL if it is set, and otherwise the development default. */
function readDevDatabaseUrl() {
  const script = 'import dev, os; print(os.environ["DATABASE_URL"])';
  return execFileSync(PYTHON, ['-c', script], { cwd: SERVER_DIRECTORY, encoding: 'utf8' }).trim();
}

function createEnvironment(smtpPort) {
  const name = `jalon_e2e_${randomUUID().slice(0, 8)}`;
  const databaseUrl = new URL(readDevDatabaseUrl());
  databaseUrl.pathname = name;
  return {
    ...process.env,
    DATABASE_URL: databaseUrl.href,
    DATABASE_POOL_SIZE: '3',
    REDIS_NAMESPACE: name,
    SMTP_PORT: String(smtpPort),
    PYTHONWARNINGS: 'ignore:::celery.platforms',
  };
}

/** Starts the real API, worker and SMTP sink on a database and ports of their own. */
export async function startServerStack() {
  const [apiPort, smtpPort] = await Promise.all([findFreePort(), findFreePort()]);
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const options = { cwd: SERVER_DIRECTORY, env: createEnvironment(smtpPort) };
  const startPython = (pythonArguments) =>
    spawn(PYTHON, pythonArguments, { ...options, stdio: ['ignore', 'pipe', 'inherit'] });

  execFileSync(PYTHON, SERVER_COMMANDS.prepareDatabase, { ...options, stdio: 'pipe' });
  const worker = startPython(SERVER_COMMANDS.startWorker);
  const smtpSink = startPython(SERVER_COMMANDS.startSmtpSink(smtpPort));
  const sinkLines = [];
  createInterface(smtpSink.stdout).on('line', (line) => sinkLines.push(line));

  let api;
  async function startApi() {
    api = startPython(SERVER_COMMANDS.startApi('127.0.0.1', apiPort));
    await expect(() => fetch(`${apiUrl}/health`)).toPass({ timeout: STARTUP_TIMEOUT_MS, intervals: [200] });
  }
  await startApi();
  await expect.poll(() => sinkLines.length, { timeout: STARTUP_TIMEOUT_MS }).toBeGreaterThan(0);

  const listMails = (email) => sinkLines.filter((line) => line.startsWith(`mail to=${email} `));
  const listCodes = (email) => listMails(email).flatMap((line) => /code=(\d+)/.exec(line)?.[1] ?? []);

  return {
    apiUrl,
    startApi,
    killApi: () => stopProcess(api),
    listMails,
    async waitForCode(email) {
      await expect.poll(() => listCodes(email)).not.toHaveLength(0);
      return listCodes(email).at(-1);
    },
    grantMaintainer: (email) => execFileSync(JALON_CLI, ['grant-maintainer', email], options),
    /** Returns a function that restores this backup and rotates the epochs, with the API stopped. */
    backUpDatabase() {
      const { DATABASE_URL } = options.env;
      const dump = execFileSync('pg_dump', ['--format', 'custom', DATABASE_URL]);
      return async () => {
        await stopProcess(api);
        const restoreArguments = ['--clean', '--single-transaction', '--no-owner', '--dbname', DATABASE_URL];
        execFileSync('pg_restore', restoreArguments, { input: dump });
        execFileSync(JALON_CLI, ['rotate-epoch'], options);
        await startApi();
      };
    },
    async stop() {
      await Promise.all([api, worker, smtpSink].map(stopProcess));
      execFileSync(PYTHON, SERVER_COMMANDS.dropDatabase, options);
    },
  };
}
