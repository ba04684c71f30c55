import { act, screen, userEvent } from '@testing-library/react-native';
import { canOpenURL, openURL } from 'expo-linking';

import { fillField, pressButton, renderApp } from '../../../test/renderApp';

jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => true),
  canOpenURL: jest.fn(async () => false),
}));

const searchLabel = 'Search guides and contacts';

async function selectTab(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

test('policies are listed apart from articles', async () => {
  await renderApp({ tab: 'Knowledge' });

  await selectTab('Policies');

  expect(await screen.findByText('Limited warranty')).toBeOnTheScreen();
  expect(screen.queryByText('Applying adhesive weights')).toBeNull();
});

test.each([
  ['title', 'señal'],
  ['text, without its accent', 'camion'],
  ['title, typed as a plural', 'avisos'],
  ['tag', 'winterize'],
])('search finds an article by its %s', async (_field, text) => {
  const { catalogApi } = await renderApp({ tab: 'Knowledge' });
  await screen.findByText('Applying adhesive weights');
  const article = {
    id: 'new',
    kind: 'article' as const,
    title: 'Señal de aviso',
    bodyRich: '<p>Para un camión.</p>',
    tags: ['winterize'],
    updatedAt: '2027-01-05T10:00:00Z',
  };
  act(() => catalogApi.publish({ articles: [article] }));

  await fillField(searchLabel, text);

  expect(
    await screen.findByRole('radio', { name: 'Articles · 1' }),
  ).toBeOnTheScreen();
  expect(screen.getByText('Señal de aviso')).toBeOnTheScreen();
});

test('the same search box finds contacts', async () => {
  await renderApp({ tab: 'Knowledge' });

  await fillField(searchLabel, 'sales midwest');
  await selectTab('Contacts · 1');

  expect(await screen.findByText('Regional sales, Midwest')).toBeOnTheScreen();
});

test('a search without matches says so', async () => {
  await renderApp({ tab: 'Knowledge' });

  await fillField(searchLabel, 'zzz"%');

  expect(
    await screen.findByText('No articles match “zzz"%”'),
  ).toBeOnTheScreen();
});

test.each([
  ['Email', 'mailto:orders@example.com'],
  ['Call', 'tel:+18005550100'],
])('%s opens %s', async (action, expected) => {
  await renderApp({ tab: 'Knowledge' });
  await selectTab('Contacts');

  await pressButton(`${action} Order desk, All regions`);

  expect(openURL).toHaveBeenCalledWith(expected);
});

test('a cancelled call prompt shows no warning', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
  jest.mocked(canOpenURL).mockResolvedValueOnce(true);
  await renderApp({ tab: 'Knowledge' });
  await selectTab('Contacts');

  await pressButton('Call Order desk, All regions');

  expect(openURL).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("This device can't make calls")).toBeNull();
});

test.each([
  ['Email', "This device can't send email"],
  ['Call', "This device can't make calls"],
])('%s says when the device cannot do it', async (action, expected) => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No handler'));
  await renderApp({ tab: 'Knowledge' });
  await selectTab('Contacts');

  await pressButton(`${action} Order desk, All regions`);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
