import { assessLink } from './assessLink';
import { findAddresses } from './findAddresses';

function assessText(text: string) {
  return assessLink(findAddresses(text)[0]!);
}

test.each([
  ['https://send.royalmail.com/a', 'official'],
  ['leeds.gov.uk', 'official'],
  ['https://www.nhs.uk', 'official'],
  ['evri.link/a', 'unknown'],
  ['amazon.de', 'unknown'],
  ['https://пример.com', 'unknown'],
  ['tinyurl.com/a', 'shortened'],
  ['sites.google.com/view/a', 'userContent'],
  ['paypal.me/sam', 'userContent'],
  ['paypal.com/invoice/p/1', 'userContent'],
  ['monzo.com/pay/r/sam', 'userContent'],
  ['checkout.revolut.com/a', 'userContent'],
  ['community.bt.com/t5/a', 'userContent'],
  ['testflight.apple.com/join/a', 'userContent'],
  ['www.gov.uk/pay', 'official'],
  ['google.com/maps?continue=acme.example', 'redirect'],
  ['login.microsoftonline.com/common/oauth2/authorize?client_id=1', 'redirect'],
  ['acme.pages.dev', 'userContent'],
  ['google.com/amp/s/acme.example', 'redirect'],
  ['http://0xc0000201/', 'ipAddress'],
  ['https://gov.uk@acme.example', 'disguised'],
  ['https://xn--pypal-4ve.com', 'disguised'],
])('%s is %s', (text, expectedCategory) => {
  expect(assessText(text).category).toBe(expectedCategory);
});

test.each([
  ['royalmail.com.acme.example', 'Royal Mail'],
  ['royal-mail.example', 'Royal Mail'],
  ['paypa1.com', 'PayPal'],
  ['arnazon.co.uk', 'Amazon'],
  ['nätwest.com', 'NatWest'],
  ['hmrcrefund.com', 'HMRC'],
  ['gov.uk-tax.example', 'GOV.UK'],
  ['netflix.top', 'Netflix'],
  ['monzo.pages.dev', 'Monzo'],
])('%s imitates %s', (text, expectedBrand) => {
  expect(assessText(text)).toMatchObject({ category: 'lookalike', brand: { name: expectedBrand } });
});

test.each([
  'support.revolutionbeauty.com',
  'halifax-plumbing.co.uk',
  'help.pineapple.com',
  'login.schoolcloud.co.uk',
  'account.meetups.com',
  'app.lemonade.com',
])('%s imitates no brand', (text) => {
  expect(assessText(text).brand).toBeNull();
});
