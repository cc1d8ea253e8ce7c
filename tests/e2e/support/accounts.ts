import { randomUUID } from 'node:crypto';

const PUSH_BATCH_SIZE = 500;

async function requestJson(url, { token, body }) {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${url} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

export function createEmail() {
  return `student.${randomUUID().slice(0, 6)}@example.org`;
}

/** Signs a new user in through the API, and stores `records` (`{ type, entity }`, parents first) on the server. */
export async function createAccount(stack, { records = [], role = 'student', language = 'en' } = {}) {
  const email = createEmail();
  if (role === 'maintainer') stack.grantMaintainer(email);
  await requestJson(`${stack.apiUrl}/auth/code`, { body: { email, language } });
  const code = await stack.waitForCode(email);
  const { token, user } = await requestJson(`${stack.apiUrl}/auth/verify`, { body: { email, code } });
  const request = (route, body) => requestJson(`${stack.apiUrl}${route}`, { token, body });

  const changes = records.map(({ type, entity: { id, ...data } }) => ({
    type,
    id,
    updatedAt: Date.now(),
    data,
  }));
  for (let offset = 0; offset < changes.length; offset += PUSH_BATCH_SIZE) {
    const { results } = await request('/sync', { changes: changes.slice(offset, offset + PUSH_BATCH_SIZE) });
    const failure = results.find((result) => result.outcome !== 'applied');
    if (failure) throw new Error(`The server did not apply a record: ${JSON.stringify(failure)}`);
  }

  return { email, token, user, request };
}
