import { screen, userEvent } from '@testing-library/react-native';

import { fillField, pressButton } from './renderApp';

/** VINs that the fake vehicle service decodes. */
export const sampleVins = {
  accord: '1HGCV1F37JA000001',
  camryOfUnknownTrim: '4T1B11HK3JU000002',
  withoutRules: '5YJ3E1EA1LF000004',
  wrongCheckDigit: '1GNKVGKD0HJ000303',
};

/** Starts on Fitment home. */
export async function enterVin(text: string) {
  await pressButton('VIN');
  await screen.findByText('Enter VIN');
  await fillField('VIN', text);
}

export async function decodeVin(vin: string) {
  await enterVin(vin);
  await pressButton('Decode');
}

/** Starts on the picker's list of years. */
export async function pickVehicle(...options: string[]) {
  for (const option of options) {
    await userEvent.paste(await screen.findByRole('searchbox'), option);
    await pressButton(option);
  }
  await pressButton('Show fitment');
}

export async function chooseOption(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** The part numbers of the rendered rows that offer an Add button. */
export function listOfferedParts(): string[] {
  return screen
    .queryAllByLabelText(/^Add [A-Z]+-/)
    .map(button => button.props.accessibilityLabel.replace('Add ', ''));
}
