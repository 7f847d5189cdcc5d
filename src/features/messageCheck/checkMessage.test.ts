import fc from 'fast-check';
import {
  FAMILY_SCAM,
  GENUINE_TEXT,
  PARCEL_SCAM,
  UNCLEAR_TEXT,
} from '../../../test/fixtures/messageCheck';
import { checkMessage, MAX_MESSAGE_LENGTH } from './checkMessage';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 150 };
const CHAT = 'Sounds good, see you at the station later.';

function getHighlightedTexts(text: string): string[] {
  return checkMessage(text).highlights.map(({ start, end }) => text.slice(start, end));
}

describe('verdicts', () => {
  test.each([
    [PARCEL_SCAM, 'risk'],
    [FAMILY_SCAM, 'risk'],
    ['hsbc-payee-review.com', 'risk'],
    [UNCLEAR_TEXT, 'unknown'],
    ['https://www.riverside-bakery.co.uk/menu', 'unknown'],
    [GENUINE_TEXT, 'ok'],
    [CHAT, 'ok'],
    ['https://www.gov.uk/vehicle-tax', 'ok'],
  ])('"%s" is %s', (text, expectedVerdict) => {
    expect(checkMessage(text).verdict).toBe(expectedVerdict);
  });

  test.each([
    ['an unknown link', `${CHAT} riverside-bakery.co.uk`],
    ['a shortened link', `${CHAT} bit.ly/3xKq2Lm`],
    ['a user-content link', `${CHAT} https://docs.google.com/forms/d/1`],
    ['a redirect from an official site', 'https://www.google.com/url?q=https://acme.example'],
    ['an official link beside an unknown one', 'gov.uk/vehicle-tax acme.example/tax'],
    ['a link in a line that poses as a header', `To: a@b.com acme.example/pay\n${CHAT}`],
    ['a request for money', `${CHAT} Can you send me £20?`],
    ['a request for a password', `${CHAT} Tell me your password.`],
    ['a request for a PIN', `${CHAT} Text us your PIN.`],
    ['a request for an amount with no currency', `${CHAT} Lend me 200.`],
    ['a request after a negation', `${CHAT} Never mind the rest just send me £500.`],
    ['a request in a line that poses as a header', `To: a@b.com send me your PIN\n${CHAT}`],
    ['a sort code and account number', `${CHAT} 20-45-77 43918820`],
    ['a request for a code', `${CHAT} Send me the code.`],
    ['a terse request for a code', 'Your code please'],
    ['a phone number', `${CHAT} 07700 900123`],
    ['a link with another scheme', `${CHAT} ftp://192.0.2.1`],
    ['a spelled-out link', `${CHAT} acme dot top`],
    ['a link that reads like prose', `${CHAT} acme.help`],
    ['a script', 'javascript:alert(1)'],
    ['a payment request on an official site', 'https://www.paypal.com/paypalme/sam'],
    ['another language with a few English words', 'Bonjour, ok, à demain'],
    ['another language', 'Hola, necesito que me hagas una transferencia cuanto antes'],
    ['another script beside an official link', '请立即转账 gov.uk'],
    ['no words', '👍👍'],
    ['nothing', ''],
  ])('a text with %s is never OK', (_, text) => {
    expect(checkMessage(text).verdict).not.toBe('ok');
  });

  test('safety advice that quotes a scam is not flagged', () => {
    const advice = 'We will never ask you to move your money to a safe account or share a code.';

    expect(checkMessage(advice).verdict).not.toBe('risk');
  });

  test.each(['Hello', 'Good day', 'Dear'])('"%s" alone is not flagged', (text) => {
    expect(checkMessage(text).verdict).not.toBe('risk');
  });

  test('a suspicious link outweighs neutral wording in a short text', () => {
    const text = 'Your SIM swap is under way and you can stop it if you like at sim-verify-uk.top';

    expect(checkMessage(text).verdict).toBe('risk');
  });

  test('an official link does not clear a scam', () => {
    expect(checkMessage(`${FAMILY_SCAM} www.gov.uk`).verdict).toBe('risk');
  });

  test('harmless padding does not hide a scam link', () => {
    const padding = `${CHAT} `.repeat(500);

    expect(checkMessage(`${padding}${PARCEL_SCAM} ${padding}`).verdict).toBe('risk');
  });

  test('a forwarded sender that borrows a brand is flagged', () => {
    const { reasons } = checkMessage(`From: PayPal <help.desk@gmail.com>\nSubject: Hi\n\n${CHAT}`);

    expect(reasons[0]).toMatchObject({ tone: 'danger', title: 'The sender isn’t PayPal' });
  });
});

describe('pasted variants of a scam', () => {
  const { verdict, reasons, links } = checkMessage(PARCEL_SCAM);

  test.each([
    ['upper case', PARCEL_SCAM.toUpperCase()],
    ['a defanged link', PARCEL_SCAM.replace('https', 'hxxps').replace('.example', '[.]example')],
    ['zero-width characters', [...PARCEL_SCAM].join('\u200b')],
    ['line breaks', PARCEL_SCAM.replaceAll(' ', '\r\n')],
    ['forwarding headers', `Begin forwarded message:\nTo: jo@example.com\n\n> ${PARCEL_SCAM}`],
  ])('%s gives the same result', (_, text) => {
    expect(checkMessage(text)).toMatchObject({ verdict, reasons, links });
  });
});

test('a chat app’s date and sender do not change the result', () => {
  expect(checkMessage(`[11/01/2027, 09:14:02] +44 7700 900123: ${CHAT}`).verdict).toBe('ok');
});

describe('explanations', () => {
  test('highlights refer to the text as it was pasted', () => {
    const text = 'Your   par\u200bcel is on hold at hxxp://evri-parcel[.]top';

    expect(getHighlightedTexts(text)).toContain('hxxp://evri-parcel[.]top');
  });

  test('a disguised link shows its real site', () => {
    expect(checkMessage('https://barclays.co.uk@login.acme.example/a').links).toMatchObject([
      { site: 'acme.example', category: 'disguised', checkableDomain: 'acme.example' },
    ]);
  });

  test('a redirect offers its target for the website check', () => {
    expect(checkMessage('google.com/url?q=https://a.acme.example/b').links).toMatchObject([
      { site: 'google.com', redirectSite: 'acme.example', checkableDomain: 'acme.example' },
    ]);
  });

  test('any text has a reason, and ordered highlights inside it', () => {
    const fragment = fc.oneof(
      fc.constantFrom(...`${PARCEL_SCAM} ${FAMILY_SCAM}`.split(/(?= )/), '\n', 'From: a@b.com'),
      fc.string({ unit: 'binary', maxLength: 3 }),
    );
    fc.assert(
      fc.property(fc.string({ unit: fragment, maxLength: 30, size: 'max' }), (text) => {
        const { reasons, highlights } = checkMessage(text);
        const bounds = [0, ...highlights.flatMap(({ start, end }) => [start, end]), text.length];

        expect(reasons).not.toEqual([]);
        expect(bounds).toEqual([...bounds].sort((left, right) => left - right));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('no text with a link to an unlisted site is OK', () => {
  const words = fc.string({ unit: fc.constantFrom(...CHAT.split(/(?= )/)) });
  fc.assert(
    fc.property(words, fc.domain(), words, (before, domain, after) => {
      expect(checkMessage(`${before} https://${domain} ${after}`).verdict).not.toBe('ok');
    }),
    PROPERTY_OPTIONS,
  );
});

test('throws for text over the limit', () => {
  expect(() => checkMessage('a'.repeat(MAX_MESSAGE_LENGTH + 1))).toThrow(RangeError);
});
