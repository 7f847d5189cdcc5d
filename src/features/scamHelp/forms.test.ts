import type * as z from 'zod/mini';
import { buildCase, buildReply } from '../../../test/fixtures/scamHelp';
import { createDetailsFormSchema, listDetailFields } from './detailsForm';
import {
  createCallFormSchema,
  createCaseFormSchema,
  createReplyFormSchema,
  incidentFormSchema,
} from './forms';

const clock = { getNow: () => new Date(2027, 0, 11, 12) };
const CALL = { contactName: 'Jo', date: '2027-01-11', time: '11:00', summary: '', reference: '' };
const REPLY = { kind: 'partRefunded', repliedOn: '2027-01-08', refundedPence: '500', summary: '' };

function listErrors(schema: z.ZodMiniType, values: unknown): string[] {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

test('stores payments in date order and in pence', () => {
  const payments = [
    { paidOn: '2027-01-04', amount: '£1,250.50' },
    { paidOn: '2027-01-02', amount: ' 1 250 ' },
  ];

  expect(
    createCaseFormSchema(clock).parse({ payments, method: 'card', bank: 'Bank', occurredOn: '' })
      .payments,
  ).toEqual([
    { paidOn: '2027-01-02', amountPence: 125_000 },
    { paidOn: '2027-01-04', amountPence: 125_050 },
  ]);
});

test('reports every empty field of a case at once', () => {
  const values = { method: '', occurredOn: '', payments: [{ paidOn: '', amount: '' }], bank: '' };

  expect(listErrors(createCaseFormSchema(clock), values)).toHaveLength(4);
});

test('ignores the hidden payment fields when no money was lost', () => {
  const basics = { method: 'none', occurredOn: '2027-01-04' };

  expect(
    createCaseFormSchema(clock).parse({
      ...basics,
      payments: [{ paidOn: '', amount: 'x' }],
      bank: 'B',
    }),
  ).toEqual({ ...basics, payments: [], bank: '' });
});

test('stores the time of a call without a time zone', () => {
  expect(createCallFormSchema(clock).parse(CALL).calledAt).toBe('2027-01-11T11:00');
});

test('rejects a call later today', () => {
  expect(listErrors(createCallFormSchema(clock), { ...CALL, time: '12:01' })).toEqual([
    expect.stringMatching(/^time: .*future/),
  ]);
});

test('rejects notes over the length limit with the limit in the message', () => {
  expect(listErrors(createCallFormSchema(clock), { ...CALL, summary: 'a'.repeat(50_001) })).toEqual(
    [expect.stringMatching(/^summary: .*50,000/)],
  );
});

test('rejects a refund above what is still owed', () => {
  const scamCase = buildCase({ replies: [buildReply('partRefunded', '2027-01-06', 200_000)] });

  expect(listErrors(createReplyFormSchema(clock, scamCase, 'new'), REPLY)).toEqual([
    expect.stringMatching(/^refundedPence: .*£450\.00/),
  ]);
});

test('ignores the hidden refund field of a refusal', () => {
  const reply = createReplyFormSchema(clock, buildCase(), 'new').parse({
    ...REPLY,
    kind: 'refused',
  });

  expect(reply.refundedPence).toBeNull();
});

test('rejects a report dated before the payment', () => {
  expect(
    listErrors(createDetailsFormSchema(clock, buildCase()), { reportedOn: '2027-01-03' }),
  ).toEqual(['reportedOn: That’s before the payment on 4 January 2027']);
});

test('outputs only the fields of the section, with a cleared date as null', () => {
  expect(createDetailsFormSchema(clock, buildCase()).parse({ reportedOn: '' })).toStrictEqual({
    reportedOn: null,
  });
});

test('requires the name of a person who is being helped', () => {
  const values = { situations: [], person: 'someoneElse', personName: ' ', region: null };

  expect(listErrors(incidentFormSchema, values)).toEqual(['personName: Enter their name']);
});

test('asks for the item price, and no sort code, in a credit card letter', () => {
  const fields = listDetailFields('bankLetter', buildCase({ method: 'card', cardType: 'credit' }));

  expect([fields.includes('itemPricePence'), fields.includes('payeeAccount')]).toEqual([
    true,
    false,
  ]);
});
