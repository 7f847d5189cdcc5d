import { getInitialContact } from './forms';

const EMPTY_CONTACT = { website: '', email: '', phone: '' };

test.each([
  ['https://acme.example/offer?from=sam@example.com', 'website'],
  ['WWW.Acme.co.uk', 'website'],
  ['sam@acme.example', 'email'],
  ['+44 113 496 0000', 'phone'],
])('puts the search "%s" in the %s field', (query, field) => {
  expect(getInitialContact(query)).toEqual({ ...EMPTY_CONTACT, [field]: query });
});

test.each(['Acme Ltd.', 'A.B.Capital', '999001', '01234567'])(
  'fills no field from the name or number "%s"',
  (query) => {
    expect(getInitialContact(query)).toEqual(EMPTY_CONTACT);
  },
);
