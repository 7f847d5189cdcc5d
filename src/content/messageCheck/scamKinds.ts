/** When several kinds fit a message, the first is named. */
export const SCAM_KINDS = {
  family: {
    name: '“Hi Mum” scam',
    description: 'Someone poses as a relative on a new number, then asks for money.',
  },
  codeTheft: {
    name: 'Security code scam',
    description:
      'They need a code sent to your phone to take over an account or approve a payment.',
  },
  recovery: {
    name: 'Recovery scam',
    description: 'They promise to get back money you lost, take a fee and disappear.',
  },
  safeAccount: {
    name: 'Bank or police impersonation',
    description: 'They say your money is in danger so that you’ll hand it over.',
  },
  techSupport: {
    name: 'Remote access scam',
    description: 'They pose as support staff to take control of your phone or computer.',
  },
  job: {
    name: 'Job scam',
    description: 'The work is fake. You’re asked to pay in, or to move stolen money.',
  },
  investment: {
    name: 'Investment scam',
    description: 'The profits are made up, and the money you put in is taken.',
  },
  delivery: {
    name: 'Delivery scam',
    description: 'A fake parcel problem leads to a page that takes your card details.',
  },
  prize: {
    name: 'Prize or windfall scam',
    description: 'You’re asked for a fee or your details to get money that doesn’t exist.',
  },
  refund: {
    name: 'Refund scam',
    description: 'A fake refund or grant is used to get your bank details.',
  },
  threat: {
    name: 'Threat or fake fine',
    description: 'They frighten you into paying before you can check.',
  },
  romance: {
    name: 'Romance scam',
    description: 'Someone you’ve only met online wins your trust, then needs money.',
  },
  purchase: {
    name: 'Buying or selling scam',
    description: 'The goods, home or buyer don’t exist, and any money you send is lost.',
  },
  payment: {
    name: 'Payment scam',
    description: 'They pose as someone you trust so that you pay the wrong person.',
  },
  account: {
    name: 'Account phishing',
    description: 'A fake problem with an account is used to get your password or card details.',
  },
  impersonation: {
    name: 'Impersonation scam',
    description: 'It borrows a name you trust to get your details or money.',
  },
  stranger: {
    name: 'Wrong number scam',
    description: 'A friendly stranger builds trust, then brings up money or investing.',
  },
};

export type ScamKind = keyof typeof SCAM_KINDS;
