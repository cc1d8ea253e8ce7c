import path from 'node:path';

export const PROJECT_DIRECTORY = path.dirname(__dirname);
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

/** Arguments of `python`, run in the server's directory and environment. */
export const SERVER_COMMANDS = {
  prepareDatabase: ['-m', 'dev.database', 'prepare'],
  dropDatabase: ['-m', 'dev.database', 'drop'],
  startApi: (host: string, port: number): string[] => [
    '-m',
    'uvicorn',
    'dev.app:app',
    '--host',
    host,
    '--port',
    String(port),
    '--timeout-keep-alive',
    '120',
    '--log-level',
    'warning',
  ],
  startWorker: [
    '-m',
    'celery',
    '--quiet',
    '--app',
    'dev.worker',
    'worker',
    '--pool',
    'solo',
    '--loglevel',
    'WARNING',
  ],
  startScheduler: ['-m', 'celery', '--quiet', '--app', 'dev.worker', 'beat', '--loglevel', 'WARNING'],
  startSmtpSink: (port: number): string[] => ['-u', '-m', 'dev.smtp_sink', String(port)],
};
