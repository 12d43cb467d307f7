import { expect, test } from 'vitest';
import house from '../cases/house.json';
import cases from '../cases/totals.json';
import { runOnHermes } from '../support/hermes';

test("the phones' engine prices every case, and reads and shows numbers as Node does", async () => {
  const all = [...cases, house];
  const result = await runOnHermes(`
    import { amountInWords } from '@quotation/domain/amountInWords';
    import { addDays, showDate } from '@quotation/domain/calendar';
    import { measuredArea } from '@quotation/domain/measure';
    import { showMoney } from '@quotation/domain/money';
    import { pricedContent } from '@quotation/domain/records/quotation';
    import { queryWords } from '@quotation/domain/search';
    import { readNumber } from '@quotation/domain/typedNumber';
    print(JSON.stringify({
      priced: ${JSON.stringify(all)}.map(({ quotation }) => pricedContent('quotation', quotation)),
      typed: ['Rs. 1,25,000.50/-', '45,50', '१२३', '12abc'].map((text) => readNumber(text, 'price', 'Price').value ?? null),
      area: measuredArea({ unit: 'ft', parts: [{ length: '12’8”', width: '9 ft', count: 1, deduct: false }] }),
      shown: [showMoney(1234567.5, 'INR'), amountInWords(0.57, 'INR'), showDate(addDays('2027-02-28', 1))],
      words: queryWords('Crème 600 × 1200'),
    }));`);
  expect(result).toMatchObject({
    priced: all.map(({ expected }) => expected),
    typed: [125000.5, 45.5, 123, null],
    area: 114,
    shown: ['₹12,34,567.50', 'Fifty-seven paise only', '01 Mar 2027'],
    words: ['creme', '600x1200'],
  });
});

test("the phones' engine checks input with the server's schemas", async () => {
  const result = await runOnHermes(`
    import { parseInput } from '@quotation/domain/schemas/parse';
    import { customerPatchSchema } from '@quotation/domain/schemas/customer';
    import { quotationPatchSchema } from '@quotation/domain/schemas/quotation';
    let refusal;
    try {
      parseInput(customerPatchSchema, { name: ' ', email: 'asha@' });
    } catch (error) {
      refusal = error.fieldErrors;
    }
    print(JSON.stringify({ refusal, house: parseInput(quotationPatchSchema, ${JSON.stringify(house.quotation)}) }));`);

  expect(result).toMatchObject({
    refusal: { name: 'Name is required', email: expect.stringMatching(/e-mail/i) },
    house: house.quotation,
  });
});
