import { screen } from '@testing-library/react-native';

import { createYears } from '../fixtures/paths';
import { createProfile } from '../support/factories';
import { renderApp } from '../support/renderApp';

test('check 11: exporting a complete path gives a file with the years, credits, verdict, citations and disclaimer', async () => {
  const app = await renderApp({ records: { profile: [createProfile()], year: createYears([12, 17]) } });
  await app.setOnline(false);

  await app.user.press(screen.getByRole('button', { name: 'Plan' }));
  await app.user.press(screen.getByText('My record as a PDF'));
  await app.user.press(screen.getByRole('button', { name: 'Export as PDF' }));

  const [{ fileName, html }] = app.services.documents.sharedPdfs;
  const text = html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');
  expect(fileName).toBe('Jalon record 2027-01-10.pdf');
  expect(text).toMatch(/2025-2026 Droit .*? 60 12 – 12 2026-2027 Droit .*? 60 17 – 29/);
  expect(text).toContain('Estimate for enrolment in 2027-2028 Not eligible');
  expect(text).toContain('29 block 1 credits (60 required)');
  expect(text).toContain('art. 5, § 2, al. 1er, 2 [1]');
  expect(text).toContain('Funding decree of 11 April 2014');
  expect(text).toContain('Not official.');
});
