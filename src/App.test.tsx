import { render, screen } from '@testing-library/react-native';

import {
  createTestDependencies,
  findTabBar,
  openTab,
  pressButton,
  renderApp,
} from '../test/renderApp';
import { renderOrderPad, threeLines } from '../test/renderOrderPad';
import { App } from './App';

test('launch shows the five tabs in order', async () => {
  await renderApp();

  const actual = (await findTabBar())
    .getAllByLabelText(/./)
    .map(tab => tab.props.accessibilityLabel);

  expect(actual).toEqual([
    'Fitment',
    'Catalog',
    'Order Pad',
    'Knowledge',
    'Settings',
  ]);
});

test('storage that fails to open shows a screen whose Retry starts the app', async () => {
  const dependencies = createTestDependencies();
  const open = jest
    .spyOn(dependencies.sqlDriver, 'open')
    .mockRejectedValue(new Error('disk I/O error'));
  render(<App dependencies={dependencies} />);
  await screen.findByText("Rimwise can't open its storage");
  open.mockRestore();

  await pressButton('Retry');

  expect(await screen.findByText('Order Pad')).toBeOnTheScreen();
});

describe('after a screen crashes', () => {
  const error = new Error('VideoPlayer failed to render');

  async function crashScreen() {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const crashReporter = { reportRenderError: jest.fn() };
    await renderOrderPad({
      lines: threeLines,
      crashReporter,
      VideoPlayer: () => {
        throw error;
      },
    });
    await openTab('Knowledge');
    await pressButton('Installing clip-on weights');
    await pressButton('Play video');
    await screen.findByText('Something went wrong');
    consoleError.mockRestore();
    return crashReporter;
  }

  test('the error is reported once', async () => {
    const { reportRenderError } = await crashScreen();

    expect(reportRenderError.mock.calls).toEqual([[error]]);
  });

  test('a restart shows the pad intact', async () => {
    await crashScreen();

    await pressButton('Restart Rimwise');
    await openTab('Order Pad');

    expect(await screen.findByText('3 lines · 7 boxes')).toBeOnTheScreen();
  });
});
