import { codeFormSchema } from './forms';

const EXPECTED_CODE = { lookupCode: 'AB10CD34', secret: 'EFGHJKMNPQRSTVWXYZ56' };

test.each([
  'AB10-CD34-EFGH-JKMN-PQRS-TVWX-YZ56',
  ' ab10 cd34 efgh jkmn\npqrs tvwx yz56 ',
  'ABlO–CD34–EFGH–JKMN–PQRS–TVWX–YZ56',
  'hearthwatch://join/AB10CD34EFGHJKMNPQRSTVWXYZ56',
  'Join my household. Enter:\nAB10-CD34-EFGH-JKMN-PQRS-TVWX-YZ56\n\nIt works once.',
])('reads the invite code in %j', (code) => {
  expect(codeFormSchema.parse({ code }).code).toEqual(EXPECTED_CODE);
});

test.each([
  ['', 'Enter the code'],
  ['AB10-CD34', 'This one has 8'],
  ['AB10-CD34!', 'only letters and numbers'],
])('names what is wrong with %j', (code, expectedMessage) => {
  expect(codeFormSchema.safeParse({ code }).error.issues[0].message).toContain(expectedMessage);
});
