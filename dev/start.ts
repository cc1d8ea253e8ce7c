import { spawnSync } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import concurrently from 'concurrently';

import { DEV_API_PORT, DEV_METRO_PORT, DEV_SMTP_PORT } from './ports';
import { PROJECT_DIRECTORY, SERVER_COMMANDS, SERVER_DIRECTORY } from './serverCommands';

function createServerProcess(
  name: string,
  pythonArguments: string[],
): { name: string; command: string; cwd: string } {
  return { name, command: `poetry run python ${pythonArguments.join(' ')}`, cwd: SERVER_DIRECTORY };
}

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

process.env.SMTP_PORT = String(DEV_SMTP_PORT);

const preparation = spawnSync('poetry', ['run', 'python', ...SERVER_COMMANDS.prepareDatabase], {
  cwd: SERVER_DIRECTORY,
  stdio: 'inherit',
});
if (preparation.error) console.error(`poetry could not be started: ${preparation.error.message}`);
if (preparation.status !== 0) process.exit(1);

const lanAddress = findLanAddress();
console.log(`\nBrowser preview: http://localhost:${DEV_METRO_PORT}`);
if (lanAddress) console.log(`Phone on this network, in Expo Go: exp://${lanAddress}:${DEV_METRO_PORT}`);
console.log(
  'Sign in with any address, or as maintainer@example.org. The code appears below, after [mail].\n',
);

concurrently(
  [
    // All interfaces, so that a phone on the same network reaches the API.
    createServerProcess('api', SERVER_COMMANDS.startApi('0.0.0.0', DEV_API_PORT)),
    createServerProcess('worker', SERVER_COMMANDS.startWorker),
    createServerProcess('scheduler', SERVER_COMMANDS.startScheduler),
    createServerProcess('mail', SERVER_COMMANDS.startSmtpSink(DEV_SMTP_PORT)),
    {
      name: 'app',
      command: `expo start dev --port ${DEV_METRO_PORT}`,
      cwd: PROJECT_DIRECTORY,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
).result.catch(() => process.exit(1));
