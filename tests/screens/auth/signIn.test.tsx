import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/formActions';
import { advanceTime, renderApp, STUDENT_EMAIL } from '../../support/renderApp';

/** Fake timers do not control Node's own `AbortSignal.timeout`. */
function createTimeoutSignal(timeoutMs) {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), timeoutMs);
  return controller.signal;
}

async function openEmailScreen() {
  const app = await renderApp({ isSignedIn: false });
  await pressButton(app, 'Skip');
  await pressButton(app, 'I understand');
  return app;
}

async function submitEmail(app, email = STUDENT_EMAIL) {
  await app.user.paste(screen.getByLabelText('E-mail address'), email);
  await pressButton(app, 'Send my code');
}

async function openCodeScreen() {
  const app = await openEmailScreen();
  await submitEmail(app);
  await screen.findByLabelText('6-digit code');
  return { app, code: app.server.state.codesByEmail.get(STUDENT_EMAIL) };
}

async function enterCode(app, code) {
  await app.user.paste(screen.getByLabelText('6-digit code'), code);
  await advanceTime();
}

test('skipping the onboarding still shows the disclaimer', async () => {
  const app = await renderApp({ isSignedIn: false });
  await pressButton(app, 'Skip');
  expect(screen.getByText('Jalon is not official')).toBeOnTheScreen();
});

test('an invalid address is named and not sent', async () => {
  const app = await openEmailScreen();
  await submitEmail(app, 'student@example');
  expect(screen.getByRole('alert')).toHaveTextContent(/address is not valid/);
  expect(app.server.requestLog).toEqual([]);
});

test('an unreachable server offers "Try again" and keeps the address', async () => {
  const app = await openEmailScreen();
  app.server.setFault('offline');
  await submitEmail(app);
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(STUDENT_EMAIL);
});

test('a server that does not answer in time offers "Try again"', async () => {
  const app = await openEmailScreen();
  jest.spyOn(AbortSignal, 'timeout').mockImplementationOnce(createTimeoutSignal);
  app.server.delayMs = 120_000;
  await submitEmail(app);
  await advanceTime(60_000);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('a complete code signs in without a further tap', async () => {
  const { app, code } = await openCodeScreen();
  await enterCode(app, code);
  expect(await app.services.tokenStore.read()).toEqual(expect.any(String));
});

test('the paste button finds the code in a copied sentence', async () => {
  const { app, code } = await openCodeScreen();
  app.services.documents.clipboardText = `Valid for 10 minutes: ${code}`;
  await pressButton(app, 'Paste the code');
  await advanceTime();
  expect(await app.services.tokenStore.read()).toEqual(expect.any(String));
});

test('a wrong code shows an error', async () => {
  const { app, code } = await openCodeScreen();
  await enterCode(app, code === '000000' ? '000001' : '000000');
  expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
});

test('a new code can be requested only after the countdown', async () => {
  await openCodeScreen();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  await advanceTime(61_000);
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});
