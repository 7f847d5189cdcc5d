/** Where to report a scam. Sources and their checked-on date are in docs/message-check.md. */
export const REPORTING = {
  textNumber: '7726',
  emailAddress: 'report@phishing.gov.uk',
  websiteUrl: 'https://www.ncsc.gov.uk/section/about-this-website/report-scam-website',
};
