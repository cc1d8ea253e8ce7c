import { createProtocolClient, PROTOCOL_CASES } from '../support/protocolCases';
import { createAccount } from './support/accounts';
import { test } from './support/fixtures';

for (const [title, runCase] of Object.entries(PROTOCOL_CASES)) {
  test(title, async ({ stack }) => {
    const createClient = async () =>
      createProtocolClient({ apiUrl: stack.apiUrl, fetch }, (await createAccount(stack)).token);
    await runCase(await createClient(), createClient);
  });
}
