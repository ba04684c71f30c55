import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';

import { fakeMailModules } from '../../../test/fakes/fakeMailModules';
import { buildLine } from '../../../test/orderFixtures';
import { pressButton } from '../../../test/renderApp';
import { renderOrderPad } from '../../../test/renderOrderPad';

async function openLabels(partNumbers = ['AZ-MC050', 'AZ-MC125']) {
  const items = partNumbers.map(partNumber => buildLine(partNumber));
  await renderOrderPad({
    lists: [
      {
        id: 'weekly',
        name: 'Weekly',
        items,
        createdAt: '2027-01-04T09:00:00Z',
      },
    ],
  });
  await pressButton('Saved lists');
  await pressButton(/^Weekly/);
  await pressButton('Bin labels');
}

test('a list shows a label for each part', async () => {
  await openLabels();

  expect(await screen.findByText('2 labels · 1 page')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^AZ-MC125/ })).toBeOnTheScreen();
});

test('a discontinued part is reported as left out', async () => {
  await openLabels(['AZ-MC125', 'AZ-AW300']);

  expect(await screen.findByText(/^1 part has no label/)).toBeOnTheScreen();
});

test('Print sends a PDF of the chosen paper size to the print dialog', async () => {
  await openLabels();
  await userEvent.press(await screen.findByRole('radio', { name: 'A4' }));

  await pressButton('Print');

  await waitFor(() =>
    expect(printAsync).toHaveBeenCalledWith({
      uri: 'file:///cache/labels.pdf',
    }),
  );
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('AZ-MC125'),
    width: 595,
    height: 842,
  });
});

test('Share PDF opens the share sheet', async () => {
  await openLabels();

  await pressButton('Share PDF');

  await waitFor(() =>
    expect(fakeMailModules.sharedUris).toEqual(['file:///cache/labels.pdf']),
  );
});

test('a failed print says so', async () => {
  jest
    .mocked(printToFileAsync)
    .mockRejectedValueOnce(new Error('disk is full'));
  await openLabels();

  await pressButton('Print');

  expect(
    await screen.findByText("Couldn't print the labels"),
  ).toBeOnTheScreen();
});
