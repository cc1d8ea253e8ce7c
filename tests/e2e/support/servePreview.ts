import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';

import sirv from 'sirv';

import { PROJECT_DIRECTORY } from '../../../dev/serverCommands';

/** Exports the browser preview and serves it, unless PREVIEW_URL names one that is already running. */
export default async function servePreview() {
  if (process.env.PREVIEW_URL) return;

  const devDirectory = path.join(PROJECT_DIRECTORY, 'dev');
  execFileSync('npx', ['expo', 'export', '--platform', 'web'], {
    cwd: devDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });

  const server = createServer(sirv(path.join(devDirectory, 'dist'), { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.address().port}`;
  return () => server.close();
}
