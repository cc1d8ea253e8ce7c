import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/renderApp';
import { createCourseRecords, renderSetup } from './actions';

/** Maps each host element to its props object. React gives an element new props whenever its owner renders. */
function collectProps(element = screen.root, propsByElement = new Map()) {
  propsByElement.set(element, element.unstable_fiber.memoizedProps);
  element.children
    .filter((child) => typeof child !== 'string')
    .forEach((child) => collectProps(child, propsByElement));
  return propsByElement;
}

function isInside(element, ancestor) {
  return element !== null && (element === ancestor || isInside(element.parent, ancestor));
}

test('a timer tick re-renders only the digits, checkpoints included', async () => {
  const app = await renderSetup({ records: createCourseRecords() });
  await app.press('button', 'Suggest');
  await app.press('radio', /^Deep/);
  await app.press('button', 'Start');
  // From 15 s to 30 s of a 90-minute phase, neither the artwork nor the bar reaches its next step.
  await advanceTime(15_000);
  const propsBefore = collectProps();

  await advanceTime(15_000);

  const timer = screen.getByRole('timer');
  const renderedElements = [...collectProps()]
    .filter(([element, props]) => propsBefore.get(element) !== props)
    .map(([element]) => element);
  expect(timer).toHaveTextContent('1:29:30');
  expect(renderedElements).toContain(timer);
  expect(renderedElements.filter((element) => !isInside(element, timer)).map(({ type }) => type)).toEqual([]);
});
