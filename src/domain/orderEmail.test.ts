import { parse } from 'papaparse';

import { buildLine, buildOrder, sampleHeader } from '../../test/orderFixtures';
import type { OrderHeader } from './order';
import { buildOrderEmail } from './orderEmail';

const lines = [
  buildLine('AZ-MC050', { name: 'MC zinc, 0.50 oz', quantity: 4 }),
  buildLine('FS-T025', { name: '¼ oz strip', note: 'Rush, "bin" is empty' }),
];
const lateEvening = new Date(2026, 2, 2, 23, 30).toISOString();

function buildEmail(header: Partial<OrderHeader> = {}, orderLines = lines) {
  return buildOrderEmail(
    buildOrder({
      header: { ...sampleHeader, ...header },
      lines: orderLines,
      sentAt: lateEvening,
    }),
  );
}

describe('the subject', () => {
  it.each([
    [{}, 'Wheel weight order – Northside Tire – PO-1182'],
    [{ poReference: ' ' }, 'Wheel weight order – Northside Tire – 2026-03-02'],
    [
      { poReference: '\u200b\u0000' },
      'Wheel weight order – Northside Tire – 2026-03-02',
    ],
    [{ shopName: '' }, 'Wheel weight order – PO-1182'],
    [
      { shopName: 'A\r\nBcc: x@example.com', poReference: '1\u20282' },
      'Wheel weight order – A Bcc: x@example.com – 1 2',
    ],
  ])('for the header %j is %j', (header, expected) => {
    expect(buildEmail(header).subject).toBe(expected);
  });
});

describe('the body', () => {
  it('has the header fields, one line per item and the totals', () => {
    const expected = [
      'Shop name: Northside Tire',
      'Account number: 40217',
      'PO reference: PO-1182',
      'Recipient: orders@example.com',
      '',
      '4 × AZ-MC050 MC zinc, 0.50 oz',
      '1 × FS-T025 ¼ oz strip Rush, "bin" is empty',
      '',
      'Total: 2 lines, 5 boxes',
      'All quantities are boxes.',
    ].join('\n');
    expect(buildEmail().body).toBe(expected);
  });

  it('omits an empty header field', () => {
    expect(buildEmail({ accountNumber: '' }).body).not.toContain('Account');
  });

  it('keeps a note with line breaks on the line of its item', () => {
    const actual = buildEmail({}, [buildLine('A', { note: 'x\n9 × B' })]).body;
    expect(actual).toContain('\n1 × A Weight A x 9 × B\n');
  });

  it('uses the singular for one line and one box', () => {
    const actual = buildEmail({}, [buildLine('A')]).body;
    expect(actual).toContain('Total: 1 line, 1 box\n');
  });
});

describe('the CSV', () => {
  it('is RFC 4180 with a byte order mark', () => {
    const expected =
      '\uFEFFpartNumber,name,quantity,note\r\n' +
      'AZ-MC050,"MC zinc, 0.50 oz",4,\r\n' +
      'FS-T025,¼ oz strip,1,"Rush, ""bin"" is empty"\r\n';
    expect(buildEmail().attachment.content).toBe(expected);
  });

  it.each(['=SUM(A1)', '+1', '-1', '@A1', '\t=1', '=1+1\nsecond line'])(
    'keeps the note %j as text',
    note => {
      const { content } = buildEmail({}, [buildLine('A', { note })]).attachment;
      const actual = parse<string[]>(content).data[1]?.[3];
      expect(actual).toBe(`'${note}`);
    },
  );

  it.each([
    ['PO-1182', 'order-PO-1182.csv'],
    ['../../user.db', 'order-user-db.csv'],
    ['12/7 #4?', 'order-12-7-4.csv'],
    ['///', 'order-2026-03-02.csv'],
    ['9'.repeat(100), `order-${'9'.repeat(40)}.csv`],
  ])('for the PO reference %j is named %j', (poReference, expected) => {
    expect(buildEmail({ poReference }).attachment.name).toBe(expected);
  });
});
