import { screen } from '@testing-library/react-native';
import { buildContact } from '../../../testing/recordBuilders';
import { fillField, pressButton, renderApp } from '../../../testing/renderApp';
import { createTestApp, DANA } from '../../../testing/testApp';

async function renderExcludedNumbers(excludedNumbers: string[] = []) {
  const app = await createTestApp();
  await app.seedRecords({ contacts: [buildContact()] });
  for (const number of excludedNumbers) await app.services.settings.excludeNumber(number);
  await renderApp(app, { tab: 'Settings' });
  await pressButton(/^Excluded numbers/);
  return app;
}

test.each(['415.555.0142', '+1 (415) 555-0142'])(
  'excludes a number typed as %s',
  async (typedNumber) => {
    const { services } = await renderExcludedNumbers();

    await fillField('Phone number', typedNumber);
    await pressButton('Exclude number');

    expect(await screen.findByText('(415) 555-0142')).toBeOnTheScreen();
    expect(await services.settings.getSettings()).toMatchObject({
      excludedNumbers: ['+14155550142'],
    });
  },
);

test('asks for the area code of an incomplete number', async () => {
  await renderExcludedNumbers();

  await fillField('Phone number', '5550 1423');
  await pressButton('Exclude number');

  expect(await screen.findByRole('alert', { name: /area code/ })).toBeOnTheScreen();
});

test('says that a number is already excluded', async () => {
  await renderExcludedNumbers([DANA.number]);

  await fillField('Phone number', '202 555 0101');
  await pressButton('Exclude number');

  expect(await screen.findByRole('alert', { name: /already excluded/ })).toBeOnTheScreen();
});

test('shows the name of a known contact', async () => {
  await renderExcludedNumbers([DANA.number]);

  expect(await screen.findByText(DANA.name)).toBeOnTheScreen();
});

test('removing the last number shows the empty state', async () => {
  await renderExcludedNumbers([DANA.number]);

  await pressButton('Remove (202) 555-0101');

  expect(await screen.findByText('No excluded numbers')).toBeOnTheScreen();
});

test('a removal can be undone', async () => {
  await renderExcludedNumbers([DANA.number]);
  await pressButton('Remove (202) 555-0101');
  await screen.findByText('No excluded numbers');

  await pressButton('Undo');

  expect(await screen.findByText('(202) 555-0101')).toBeOnTheScreen();
});
