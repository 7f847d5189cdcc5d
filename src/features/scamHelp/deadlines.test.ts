import { buildCaseFile, buildReply, buildStoredLetter } from '../../../test/fixtures/scamHelp';
import {
  canReferToOmbudsman,
  findNextDeadline,
  findUnansweredDeadline,
  listDeadlines,
} from './deadlines';
import type { CaseFile, ScamCase } from './records';

const TODAY = '2027-01-11';
const COMPLAINED = { reportedOn: '2027-01-04', complainedOn: '2027-01-11' };
const TWO_PAYMENTS: ScamCase['payments'] = [
  { paidOn: '2026-12-01', amountPence: 100 },
  { paidOn: '2027-01-04', amountPence: 100 },
];

function getOpenDates(file: CaseFile, today = TODAY) {
  const deadlines = listDeadlines(file, today).filter(({ isDone }) => !isDone);
  return Object.fromEntries(deadlines.map(({ ruleId, dueOn }) => [ruleId, dueOn]));
}

describe('before the bank is told', () => {
  test.each<[string, Partial<ScamCase>, Record<string, string>]>([
    ['a transfer from its last payment', { payments: TWO_PAYMENTS }, { appClaim: '2028-02-04' }],
    [
      'an unauthorised payment from its first',
      { payments: TWO_PAYMENTS, authorisedBy: 'someoneElse' },
      { unauthorisedNotice: '2028-01-01' },
    ],
    ['a chargeback from the payment', { method: 'card' }, { chargeback: '2027-05-04' }],
    [
      'a chargeback from promised delivery',
      { method: 'card', promisedDeliveryOn: '2027-02-01' },
      { chargeback: '2027-06-01' },
    ],
    [
      'a credit card purchase under both rules',
      { method: 'card', cardType: 'credit' },
      { chargeback: '2027-05-04', section75Claim: '2033-01-04' },
    ],
    ['a PayPal dispute from the payment', { method: 'paypal' }, { paypalDispute: '2027-07-03' }],
    [
      'a PayPal dispute from delivery when sooner',
      { method: 'paypal', deliveredOn: '2027-01-08' },
      { paypalNotAsDescribed: '2027-02-07' },
    ],
    ['a complaint from the payment', { method: 'other' }, { complaintFromEvent: '2033-01-04' }],
    [
      'a complaint from discovery when later',
      { method: 'other', discoveredOn: '2031-01-01' },
      { complaintFromAwareness: '2034-01-01' },
    ],
  ])('counts %s', (_, overrides, expectedDates) => {
    expect(getOpenDates(buildCaseFile(overrides))).toEqual(expectedDates);
  });

  test('uses the shorter Section 75 limit in Scotland', () => {
    const file = buildCaseFile({ method: 'card', cardType: 'credit' }, { region: 'scotland' });

    expect(getOpenDates(file).section75ClaimScotland).toBe('2032-01-04');
  });
});

test('uses the shorter Section 75 limit while the region is unknown', () => {
  const file = buildCaseFile({ method: 'card', cardType: 'credit' }, { region: null });

  expect(getOpenDates(file).section75ClaimScotland).toBe('2032-01-04');
});

describe('claims', () => {
  test('telling the bank leaves the chargeback limit open', () => {
    expect(getOpenDates(buildCaseFile({ method: 'card', reportedOn: TODAY }))).toEqual({
      chargeback: '2027-05-04',
    });
  });

  test('a sent letter meets the chargeback limit', () => {
    const letters = [buildStoredLetter('chargeback', { sentOn: TODAY })];

    expect(getOpenDates(buildCaseFile({ method: 'card' }, { letters }))).not.toHaveProperty(
      'chargeback',
    );
  });

  test('going to the ombudsman first leaves the claim limit open', () => {
    expect(getOpenDates(buildCaseFile({ referredOn: TODAY }))).toHaveProperty('appClaim');
  });

  test('telling the bank leaves the PayPal limit open', () => {
    expect(getOpenDates(buildCaseFile({ method: 'paypal', reportedOn: TODAY }))).toHaveProperty(
      'paypalDispute',
    );
  });

  test('telling the bank meets the claim limit and starts the bank’s clocks', () => {
    expect(getOpenDates(buildCaseFile({ reportedOn: '2027-01-04' }))).toEqual({
      appRefund: '2027-01-11',
      appOutcome: '2027-02-22',
    });
  });

  test('a holding reply pauses the refund clock only', () => {
    const file = buildCaseFile({
      reportedOn: '2027-01-04',
      replies: [buildReply('holding', '2027-01-08')],
    });

    expect(Object.keys(getOpenDates(file))).toEqual(['appOutcome', 'complaintFromEvent']);
  });

  test('a refusal starts the limit for complaining', () => {
    const file = buildCaseFile({
      reportedOn: '2027-01-04',
      replies: [buildReply('refused', '2027-01-08')],
    });

    expect(getOpenDates(file)).toEqual({ complaintFromEvent: '2033-01-04' });
  });

  test('a full refund closes every deadline', () => {
    const file = buildCaseFile({ ...COMPLAINED, replies: [buildReply('refunded', TODAY)] });

    expect(getOpenDates(file)).toEqual({});
  });
});

describe('complaints', () => {
  test('a fraud complaint gets 15 business days and 8 weeks', () => {
    expect(getOpenDates(buildCaseFile(COMPLAINED))).toMatchObject({
      fraudComplaint: '2027-02-01',
      complaintBackstop: '2027-03-08',
    });
  });

  test('a holding reply replaces 15 business days with 35', () => {
    const dates = getOpenDates(
      buildCaseFile({ ...COMPLAINED, replies: [buildReply('holding', '2027-01-20')] }),
    );

    expect([dates.fraudComplaint, dates.fraudComplaintExtended]).toEqual([undefined, '2027-03-01']);
  });

  test('a reply from before the complaint does not answer it', () => {
    const file = buildCaseFile({ ...COMPLAINED, replies: [buildReply('refused', '2027-01-08')] });

    expect(Object.keys(getOpenDates(file))).toEqual(['fraudComplaint', 'complaintBackstop']);
  });

  describe.each(['2027-01-11', '2027-01-15'])('a refusal on %s', (repliedOn) => {
    const file = buildCaseFile({ ...COMPLAINED, replies: [buildReply('refused', repliedOn)] });

    test('leaves the complaint clock running', () => {
      expect(getOpenDates(file).fraudComplaint).toBe('2027-02-01');
    });

    test('does not allow a referral while the bank has time', () => {
      expect(canReferToOmbudsman(file, '2027-01-15')).toBe(false);
    });
  });

  test('a Section 75 complaint gets 8 weeks only', () => {
    const file = buildCaseFile({ ...COMPLAINED, method: 'card', cardType: 'credit' });

    expect(Object.keys(getOpenDates(file))).toEqual(['complaintBackstop', 'section75Claim']);
  });

  test('a final response starts the 6-month referral limit', () => {
    const file = buildCaseFile({
      ...COMPLAINED,
      replies: [buildReply('finalResponse', '2027-01-20')],
    });

    expect(getOpenDates(file)).toEqual({ ombudsmanReferral: '2027-07-20' });
  });

  test('a refusal after a complaint lists a provisional referral limit first', () => {
    const file = buildCaseFile({ ...COMPLAINED, replies: [buildReply('refused', '2027-01-20')] });

    expect(listDeadlines(file, TODAY)[0]).toMatchObject({
      ruleId: 'ombudsmanReferral',
      isProvisional: true,
    });
  });

  test.each([
    ['2027-02-01', false],
    ['2027-02-02', true],
  ])('allows a referral without a reply on %s: %s', (today, isAllowed) => {
    expect(canReferToOmbudsman(buildCaseFile(COMPLAINED), today)).toBe(isAllowed);
  });
});

describe('letters', () => {
  const exportedLetter = buildStoredLetter('authorisedTransfer', { firstExportedOn: TODAY });
  const finalResponse = { ...COMPLAINED, replies: [buildReply('finalResponse', TODAY)] };

  test('an export starts the complaint clock provisionally', () => {
    expect(listDeadlines(buildCaseFile({}, { letters: [exportedLetter] }), TODAY)).toContainEqual(
      expect.objectContaining({
        ruleId: 'fraudComplaint',
        dueOn: '2027-02-01',
        isProvisional: true,
      }),
    );
  });

  test('an unsent letter leaves the claim limit open', () => {
    expect(getOpenDates(buildCaseFile({}, { letters: [exportedLetter] }))).toHaveProperty(
      'appClaim',
    );
  });

  test('the sent date replaces the export date', () => {
    const letters = [{ ...exportedLetter, sentOn: '2027-01-13' }];

    expect(getOpenDates(buildCaseFile({}, { letters })).fraudComplaint).toBe('2027-02-03');
  });

  test('an unsent ombudsman letter leaves the referral limit open', () => {
    const letters = [buildStoredLetter('ombudsman', { firstExportedOn: TODAY })];

    expect(getOpenDates(buildCaseFile(finalResponse, { letters }))).toHaveProperty(
      'ombudsmanReferral',
    );
  });

  test('a sent ombudsman letter leaves only the follow-up', () => {
    const letters = [buildStoredLetter('ombudsman', { sentOn: TODAY })];

    expect(getOpenDates(buildCaseFile(finalResponse, { letters }))).toEqual({
      ombudsmanFollowUp: '2027-01-25',
    });
  });
});

test('an override replaces the due date and keeps the computed one', () => {
  const [deadline] = listDeadlines(
    buildCaseFile({ deadlineOverrides: { appClaim: '2027-06-01' } }),
    TODAY,
  );

  expect(deadline).toMatchObject({
    dueOn: '2027-06-01',
    computedOn: '2028-02-04',
    isOverridden: true,
  });
});

test.each([
  ['2027-01-10', undefined],
  ['2027-01-11', 'appRefund'],
  ['2027-03-01', 'appOutcome'],
])('on %s the unanswered bank deadline is %s', (today, ruleId) => {
  expect(findUnansweredDeadline(buildCaseFile({ reportedOn: '2027-01-04' }), today)?.ruleId).toBe(
    ruleId,
  );
});

describe('findNextDeadline', () => {
  const overdueBankFile = buildCaseFile({ reportedOn: '2027-01-04' });
  const cardFile = buildCaseFile({ id: 'card', method: 'card' });

  test('returns the earliest deadline of any case', () => {
    expect(findNextDeadline([cardFile, overdueBankFile], TODAY)?.ruleId).toBe('appRefund');
  });

  test('prefers an imminent limit to an overdue bank deadline', () => {
    expect(findNextDeadline([cardFile, overdueBankFile], '2027-04-20')?.ruleId).toBe('chargeback');
  });

  test('skips a limit that has passed', () => {
    expect(findNextDeadline([cardFile], '2027-05-05')).toBeNull();
  });
});
