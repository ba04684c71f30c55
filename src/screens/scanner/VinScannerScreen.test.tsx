import { screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';

import { fakeCamera } from '../../../test/fakes/fakeCamera';
import { sampleVins } from '../../../test/fitmentActions';
import { fillField, pressButton, renderApp } from '../../../test/renderApp';
import { changeAppState } from '../../../test/scannerActions';

jest.mock('expo-haptics');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

async function openScanner() {
  await renderApp();
  await pressButton('VIN');
  await pressButton('Scan');
}

test('a scanned VIN reaches its clip style in three taps from home', async () => {
  await renderApp();
  await pressButton('VIN');
  await pressButton('Scan');
  await fakeCamera.showCode(`I${sampleVins.accord}`);
  await pressButton('Decode');

  expect(await screen.findByText('Alloy rim · FN')).toBeOnTheScreen();
  expect(screen.getByText('Steel rim · P')).toBeOnTheScreen();
});

test('the first VIN vibrates once, fills the field and closes the scanner', async () => {
  await openScanner();
  await fakeCamera.showCode(sampleVins.accord, sampleVins.withoutRules);

  expect(await screen.findByDisplayValue(sampleVins.accord)).toBeOnTheScreen();
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  expect(fakeCamera.isRunning()).toBe(false);
});

test('a failed check digit fills the field and shows the warning', async () => {
  await openScanner();
  await fakeCamera.showCode(`${sampleVins.wrongCheckDigit},2017,CV14526`);

  expect(
    await screen.findByText(/check digit doesn't match/),
  ).toBeOnTheScreen();
});

test('scanning the same VIN again replaces an edit', async () => {
  await openScanner();
  await fakeCamera.showCode(sampleVins.accord);
  await fillField('VIN', '1HG');
  await pressButton('Scan');
  await fakeCamera.showCode(sampleVins.accord);

  expect(await screen.findByDisplayValue(sampleVins.accord)).toBeOnTheScreen();
});

test('a code that is not a VIN says so and keeps scanning', async () => {
  await openScanner();
  await fakeCamera.showCode('040000000129');

  expect(screen.getByText(/isn't a VIN/)).toBeOnTheScreen();
  expect(fakeCamera.isRunning()).toBe(true);
});

test('the torch button switches the torch on', async () => {
  await openScanner();
  await pressButton('Turn on the flashlight');

  expect((await fakeCamera.waitForCamera()).enableTorch).toBe(true);
});

describe('the camera', () => {
  const waitUntilRunning = () =>
    waitFor(() => expect(fakeCamera.isRunning()).toBe(true));

  test('is requested on first use', async () => {
    fakeCamera.setPermission('undetermined', 'granted');
    await openScanner();

    await waitUntilRunning();
  });

  test('is requested again only when the user asks', async () => {
    fakeCamera.setPermission('denied', 'granted');
    await openScanner();
    await screen.findByText('Camera access is off');
    await pressButton('Allow camera');

    await waitUntilRunning();
  });

  test('when blocked, offers the system settings instead of a prompt', async () => {
    fakeCamera.setPermission('blocked');
    await openScanner();
    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Allow camera')).toBeNull();
  });

  test('starts once it is allowed in the system settings', async () => {
    fakeCamera.setPermission('blocked');
    await openScanner();
    await screen.findByText('Camera access is off');
    await changeAppState('background');
    fakeCamera.setPermission('granted');
    await changeAppState('active');

    await waitUntilRunning();
  });

  test('can be retried after it fails to start', async () => {
    await openScanner();
    await fakeCamera.failToStart();
    await screen.findByText("The camera didn't start");
    await pressButton('Retry');

    await waitUntilRunning();
  });

  test('is off while the app is in the background', async () => {
    await openScanner();
    await waitUntilRunning();
    await changeAppState('background');

    expect(fakeCamera.isRunning()).toBe(false);
  });
});
