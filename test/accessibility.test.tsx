import { screen } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { fakeCamera } from './fakes/fakeCamera';
import { buildOrder } from './orderFixtures';
import { fillField, openTab, pressButton } from './renderApp';
import {
  finishComposer,
  openComposer,
  renderOrderPad,
  threeLines,
} from './renderOrderPad';

const savedList = {
  id: 'weekly',
  name: 'Weekly',
  items: threeLines,
  createdAt: '2027-01-04T09:00:00Z',
};

async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
  }
}

async function openProductDetail() {
  await openTab('Catalog');
  await fillField('Part number, name or size', 'AZ-MC125');
  await pressButton('MC coated zinc clip-on, 1.25 oz, AZ-MC125');
}

/** Each entry opens a screen from the Order Pad; its text shows that it has loaded. */
const screens: [
  name: string,
  open: () => Promise<unknown>,
  text: string | RegExp,
][] = [
  ['Fitment home', () => openTab('Fitment'), 'Recent vehicles'],
  [
    'the vehicle picker',
    () =>
      openTab('Fitment').then(() =>
        pressButtons('Make / Model / Year', '2018'),
      ),
    'Acura',
  ],
  [
    'VIN entry',
    () => openTab('Fitment').then(() => pressButton('VIN')),
    'Where to find it',
  ],
  [
    'the VIN scanner',
    () => openTab('Fitment').then(() => pressButtons('VIN', 'Scan')),
    'Scan VIN',
  ],
  [
    'the fitment result',
    async () => {
      await openTab('Fitment');
      await pressButton('VIN');
      await fillField('VIN', '1HGCV1F37JA000001');
      await pressButton('Decode');
    },
    'Clip-on weights',
  ],
  [
    'the clip style guide',
    () => openTab('Fitment').then(() => pressButton(/^Clip style guide/)),
    'North American alloy',
  ],
  [
    'a clip style',
    () =>
      openTab('Fitment').then(() =>
        pressButtons(/^Clip style guide/, /North American alloy/),
      ),
    'Found on',
  ],
  ['the catalog', () => openTab('Catalog'), /^\d+ parts$/],
  [
    'the filter sheet',
    () => openTab('Catalog').then(() => pressButton(/Rim type/)),
    'Filters',
  ],
  ['product detail', openProductDetail, 'Sizes'],
  [
    'the size grid',
    () => openProductDetail().then(() => pressButton('Order by size')),
    /^AZ-MC025/,
  ],
  ['the product scanner', () => pressButton('Scan products'), 'Type a code'],
  ['the order pad', () => openTab('Order Pad'), 'Order details'],
  [
    'the quantity dialog',
    () => pressButton(/^Quantity of AZ-MC050/),
    'How many boxes?',
  ],
  ['the send preview', () => pressButton('Send by email'), 'Subject'],
  [
    'the sent order',
    () => openComposer().then(() => finishComposer('sent')),
    'Order sent',
  ],
  ['order history', () => pressButton('Order history'), 'March 2026'],
  [
    'a past order',
    () => pressButtons('Order history', /PO-1182/),
    'Copy to pad',
  ],
  ['saved lists', () => pressButton('Saved lists'), 'Weekly'],
  ['a saved list', () => pressButtons('Saved lists', /^Weekly/), 'AZ-MC050'],
  [
    'bin labels',
    () => pressButtons('Saved lists', /^Weekly/, 'Bin labels'),
    'Print',
  ],
  ['Knowledge', () => openTab('Knowledge'), 'Applying adhesive weights'],
  [
    'an article',
    () =>
      openTab('Knowledge').then(() =>
        pressButton('Installing clip-on weights'),
      ),
    'Play video',
  ],
  ['Settings', () => openTab('Settings'), 'Shop details'],
];

function isControl({ type, props }: ReactTestInstance): boolean {
  const isHostElement = typeof type === 'string';
  const isHidden = props['aria-hidden'] === true;
  const isInteractive = Boolean(
    props.onClick || props.onPress || props.onChangeText,
  );
  return isHostElement && isInteractive && !isHidden;
}

function describeControl({ type, props }: ReactTestInstance) {
  return {
    role:
      String(type) === 'TextInput'
        ? 'textbox'
        : (props.role ?? props.accessibilityRole),
    name: props['aria-label'] ?? props.accessibilityLabel,
  };
}

test.each(screens)(
  'every control of %s has a role and a name',
  async (_name, open, text) => {
    fakeCamera.setPermission('granted');
    await renderOrderPad({
      lines: threeLines,
      orders: [buildOrder()],
      lists: [savedList],
    });
    await open();
    await screen.findAllByText(text);

    const controls = screen.UNSAFE_root.findAll(isControl).map(describeControl);

    expect(controls.length).toBeGreaterThan(0);
    expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
  },
);
