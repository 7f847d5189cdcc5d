export interface Credit {
  name: string;
  use: string;
  url?: string;
}

export const DATA_CREDITS: Credit[] = [
  {
    name: 'Have I Been Pwned',
    use: 'Breach data, under the CC BY 4.0 licence',
    url: 'https://haveibeenpwned.com',
  },
  {
    name: 'Financial Conduct Authority',
    use: 'The Financial Services Register and Warning List',
    url: 'https://register.fca.org.uk',
  },
  {
    name: 'Companies House',
    use: 'Company records',
    url: 'https://find-and-update.company-information.service.gov.uk',
  },
  {
    name: 'Message check training data',
    use: 'Collections by Agarwal, Papasavva, Suarez-Tangil and Vasek; Mishra and Soni; Wang and others; Almeida and Gómez Hidalgo; Nazario; Radev; Champa, Rabbi and Zibran; Apache SpamAssassin; Phishing.Database; and open directories of genuine messages and websites',
  },
];
