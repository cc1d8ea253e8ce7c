import { MemoryServer } from '../../dev/memoryServer/memoryServer';
import { createProtocolClient, PROTOCOL_CASES } from '../support/protocolCases';

test.each(Object.entries(PROTOCOL_CASES))('%s', async (_title, runCase) => {
  const server = new MemoryServer();
  const createClient = (email) => createProtocolClient(server, server.signIn(email).token);
  await runCase(createClient('first@example.org'), () => createClient('second@example.org'));
});
