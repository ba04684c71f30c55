import { screen } from '@testing-library/react-native';

import { decodeVin, sampleVins } from '../../../test/fitmentActions';
import { pressButton, renderApp } from '../../../test/renderApp';

async function openStyle(name: RegExp) {
  await pressButton(/^Clip style guide/);
  await pressButton(name);
}

test('a style shows its vehicles and its products', async () => {
  await renderApp();
  await openStyle(/^EN/);

  expect(await screen.findByText('Audi')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /, AZ-EN05$/ }),
  ).toHaveTextContent(/Alloy rims$/);
});

test('a vehicle without rules leads to the guide', async () => {
  await renderApp();
  await decodeVin(sampleVins.withoutRules);
  await screen.findByText('No specific fitment found');
  await openStyle(/^MC/);

  expect(await screen.findByText('MC clip style')).toBeOnTheScreen();
});

test('a style leads to its size grid', async () => {
  await renderApp();
  await openStyle(/^MC/);
  await pressButton('Order by size');

  expect(await screen.findByText('MC clip-on weights')).toBeOnTheScreen();
});

test('a lead-free shop sees how many products were hidden', async () => {
  await renderApp({ settings: { leadFreeOnly: true } });
  await openStyle(/^T /);

  expect(await screen.findByText('6 lead products hidden')).toBeOnTheScreen();
  expect(screen.queryByText(/FL-T/)).toBeNull();
});
