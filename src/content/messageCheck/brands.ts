/** An organisation that scams impersonate. List fields are separated by commas. */
export interface Brand {
  name: string;
  /** How messages name it. Everyday words, such as "three" and "sky", are left out. */
  aliases?: string;
  /** What a host name contains when it imitates the brand. */
  hostKeywords: string;
  /** Domains that only the brand publishes on, its main one first. */
  domains?: string;
  /** Probably the brand's, but in no source: neither an imitation nor grounds for "Looks OK". */
  unconfirmedDomains?: string;
  /** The brand's domains on which anyone can get a page, profile or redirect. */
  userContentDomains?: string;
}

// Sources and their checked-on date are in docs/message-check.md.
// prettier-ignore
export const BRANDS: Brand[] = [
  { name: 'Barclays', aliases: 'barclays, barclaycard', hostKeywords: 'barclays, barclaycard', domains: 'barclays.co.uk, barclays.com, barclaycard.co.uk' },
  { name: 'HSBC', aliases: 'hsbc', hostKeywords: 'hsbc', domains: 'hsbc.co.uk, hsbc.com' },
  { name: 'first direct', aliases: 'first direct', hostKeywords: 'firstdirect', domains: 'firstdirect.com' },
  { name: 'Lloyds', aliases: 'lloyds', hostKeywords: 'lloyds, lloydsbank', domains: 'lloydsbank.com, lloydsbank.co.uk', unconfirmedDomains: 'lloydsbankinggroup.com, lloydspharmacy.com, lloyds.com' },
  { name: 'Halifax', aliases: 'halifax', hostKeywords: 'halifax', domains: 'halifax.co.uk, halifax-online.co.uk' },
  { name: 'Bank of Scotland', aliases: 'bank of scotland', hostKeywords: 'bankofscotland', domains: 'bankofscotland.co.uk' },
  { name: 'NatWest', aliases: 'natwest', hostKeywords: 'natwest, nwolb', domains: 'natwest.com, nwolb.com', unconfirmedDomains: 'natwestgroup.com' },
  { name: 'RBS', aliases: 'rbs, royal bank of scotland', hostKeywords: 'rbs', domains: 'rbs.co.uk', unconfirmedDomains: 'rbsdigital.com' },
  { name: 'Ulster Bank', aliases: 'ulster bank', hostKeywords: 'ulsterbank', unconfirmedDomains: 'ulsterbank.co.uk' },
  { name: 'Santander', aliases: 'santander', hostKeywords: 'santander', domains: 'santander.co.uk', unconfirmedDomains: 'santanderbank.com' },
  { name: 'Nationwide', aliases: 'nationwide', hostKeywords: 'nationwide', domains: 'nationwide.co.uk' },
  { name: 'TSB', aliases: 'tsb', hostKeywords: 'tsb', domains: 'tsb.co.uk' },
  { name: 'The Co-operative Bank', aliases: 'co operative bank, co op bank', hostKeywords: 'cooperativebank', domains: 'co-operativebank.co.uk' },
  { name: 'Metro Bank', aliases: 'metro bank', hostKeywords: 'metrobank', domains: 'metrobankonline.co.uk' },
  { name: 'Virgin Money', aliases: 'virgin money', hostKeywords: 'virginmoney', domains: 'virginmoney.com' },
  { name: 'Monzo', aliases: 'monzo', hostKeywords: 'monzo', domains: 'monzo.com', userContentDomains: 'monzo.me' },
  { name: 'Starling', aliases: 'starling', hostKeywords: 'starlingbank', domains: 'starlingbank.com' },
  { name: 'Revolut', aliases: 'revolut', hostKeywords: 'revolut', domains: 'revolut.com', userContentDomains: 'revolut.me' },
  { name: 'Chase', aliases: 'chase bank', hostKeywords: 'chasebank', unconfirmedDomains: 'chase.co.uk, chase.com' },
  { name: 'American Express', aliases: 'american express, amex', hostKeywords: 'americanexpress, amex', domains: 'americanexpress.com' },
  { name: 'PayPal', aliases: 'paypal', hostKeywords: 'paypal', domains: 'paypal.com, paypal.co.uk', userContentDomains: 'paypal.me' },
  { name: 'Royal Mail', aliases: 'royal mail, royalmail', hostKeywords: 'royalmail', domains: 'royalmail.com, ryml.me', unconfirmedDomains: 'royalmailgroup.com' },
  { name: 'Parcelforce', aliases: 'parcelforce', hostKeywords: 'parcelforce', domains: 'parcelforce.com' },
  { name: 'Post Office', aliases: 'post office, postoffice', hostKeywords: 'postoffice', domains: 'postoffice.co.uk' },
  { name: 'Evri', aliases: 'evri, hermes', hostKeywords: 'evri, myhermes', domains: 'evri.com', unconfirmedDomains: 'evri.link, myhermes.co.uk' },
  { name: 'DPD', aliases: 'dpd', hostKeywords: 'dpd', domains: 'dpd.co.uk', unconfirmedDomains: 'dpdlocal.co.uk' },
  { name: 'DHL', aliases: 'dhl', hostKeywords: 'dhl', domains: 'dhl.com, dhl.co.uk', unconfirmedDomains: 'dhlparcel.co.uk, dhlecommerce.co.uk' },
  { name: 'UPS', aliases: 'ups', hostKeywords: 'ups', domains: 'ups.com' },
  { name: 'FedEx', aliases: 'fedex', hostKeywords: 'fedex', domains: 'fedex.com' },
  { name: 'InPost', aliases: 'inpost', hostKeywords: 'inpost', domains: 'inpost.co.uk' },
  { name: 'Yodel', aliases: 'yodel', hostKeywords: 'yodel', domains: 'yodel.co.uk' },
  { name: 'GOV.UK', aliases: 'govuk', hostKeywords: 'govuk', domains: 'gov.uk', unconfirmedDomains: 'gov.scot, gov.wales' },
  { name: 'HMRC', aliases: 'hmrc, hm revenue', hostKeywords: 'hmrc', domains: 'gov.uk' },
  { name: 'DVLA', aliases: 'dvla', hostKeywords: 'dvla', domains: 'gov.uk' },
  { name: 'DWP', aliases: 'dwp, universal credit', hostKeywords: 'dwp', domains: 'gov.uk' },
  { name: 'NHS', aliases: 'nhs', hostKeywords: 'nhs', domains: 'nhs.uk, nhs.net, nhsinform.scot', unconfirmedDomains: 'nhs.scot, nhs.wales, hscni.net' },
  { name: 'TV Licensing', aliases: 'tv licensing, tv licence, tv license', hostKeywords: 'tvlicensing, tvlicence, tvlicense', domains: 'tvlicensing.co.uk' },
  { name: 'TfL', aliases: 'tfl, transport for london', hostKeywords: 'tfl', domains: 'tfl.gov.uk' },
  { name: 'Report Fraud', aliases: 'action fraud', hostKeywords: 'actionfraud', domains: 'police.uk' },
  { name: 'FCA', aliases: 'fca, financial conduct authority', hostKeywords: 'fca', domains: 'fca.org.uk' },
  { name: 'Financial Ombudsman', aliases: 'financial ombudsman', hostKeywords: 'financialombudsman', domains: 'financial-ombudsman.org.uk' },
  { name: 'BT', aliases: 'bt', hostKeywords: 'bt', domains: 'bt.com' },
  { name: 'EE', aliases: 'ee', hostKeywords: 'ee, myee', domains: 'ee.co.uk' },
  { name: 'O2', aliases: 'o2', hostKeywords: 'o2, myo2', domains: 'o2.co.uk' },
  { name: 'Vodafone', aliases: 'vodafone', hostKeywords: 'vodafone', domains: 'vodafone.co.uk', unconfirmedDomains: 'vodafone.uk' },
  { name: 'Three', aliases: 'three uk, three mobile', hostKeywords: 'mythree, threeuk, threemobile', domains: 'three.co.uk' },
  { name: 'Sky', aliases: 'sky tv, sky broadband, sky mobile', hostKeywords: 'sky', domains: 'sky.com' },
  { name: 'Virgin Media', aliases: 'virgin media', hostKeywords: 'virginmedia', domains: 'virginmedia.com', unconfirmedDomains: 'virginmediao2.co.uk' },
  { name: 'British Gas', aliases: 'british gas', hostKeywords: 'britishgas', domains: 'britishgas.co.uk' },
  { name: 'Octopus Energy', aliases: 'octopus energy', hostKeywords: 'octopusenergy', domains: 'octopus.energy' },
  { name: 'EDF', aliases: 'edf', hostKeywords: 'edfenergy', domains: 'edfenergy.com' },
  { name: 'E.ON Next', aliases: 'e on next, eon next', hostKeywords: 'eonnext', unconfirmedDomains: 'eonnext.com' },
  { name: 'OVO', aliases: 'ovo', hostKeywords: 'ovoenergy', domains: 'ovoenergy.com' },
  { name: 'ScottishPower', aliases: 'scottishpower, scottish power', hostKeywords: 'scottishpower', domains: 'scottishpower.co.uk' },
  { name: 'Amazon', aliases: 'amazon', hostKeywords: 'amazon, amzn', domains: 'amazon.co.uk, amazon.com', userContentDomains: 'amzn.to, amzn.eu, a.co, amazonaws.com' },
  { name: 'Apple', aliases: 'apple, icloud', hostKeywords: 'appleid, applepay, icloud, apple', domains: 'apple.com, apple.co', userContentDomains: 'icloud.com, apps.apple.com, testflight.apple.com, facetime.apple.com' },
  { name: 'Google', aliases: 'google', hostKeywords: 'google', domains: 'google.com, google.co.uk', userContentDomains: 'g.co, docs.google.com, sites.google.com, drive.google.com, script.google.com, forms.google.com, groups.google.com, storage.cloud.google.com, lookerstudio.google.com, calendar.google.com, translate.google.com, translate.google.co.uk, play.google.com, meet.google.com, chat.google.com, photos.google.com, classroom.google.com, colab.research.google.com, chromewebstore.google.com, googleapis.com, googleusercontent.com' },
  { name: 'Microsoft', aliases: 'microsoft', hostKeywords: 'microsoft, office365', domains: 'microsoft.com, microsoftonline.com, aka.ms', userContentDomains: 'live.com, office.com, outlook.com, forms.microsoft.com, teams.microsoft.com, apps.microsoft.com, customervoice.microsoft.com, cloud.microsoft' },
  { name: 'Facebook', aliases: 'facebook', hostKeywords: 'facebook', domains: 'facebookmail.com, meta.com', userContentDomains: 'facebook.com, fb.me' },
  { name: 'Instagram', aliases: 'instagram', hostKeywords: 'instagram', userContentDomains: 'instagram.com, ig.me' },
  { name: 'WhatsApp', hostKeywords: 'whatsapp', domains: 'whatsapp.com', userContentDomains: 'wa.me, chat.whatsapp.com, api.whatsapp.com, call.whatsapp.com' },
  { name: 'Netflix', aliases: 'netflix', hostKeywords: 'netflix', domains: 'netflix.com' },
  { name: 'eBay', aliases: 'ebay', hostKeywords: 'ebay', userContentDomains: 'ebay.co.uk, ebay.com, ebay.us' },
  { name: 'Vinted', aliases: 'vinted', hostKeywords: 'vinted', unconfirmedDomains: 'vinted.co.uk' },
  { name: 'Coinbase', aliases: 'coinbase', hostKeywords: 'coinbase', unconfirmedDomains: 'coinbase.com' },
  { name: 'Binance', aliases: 'binance', hostKeywords: 'binance', unconfirmedDomains: 'binance.com' },
  { name: 'MetaMask', aliases: 'metamask', hostKeywords: 'metamask', unconfirmedDomains: 'metamask.io' },
  { name: 'Trezor', aliases: 'trezor', hostKeywords: 'trezor', unconfirmedDomains: 'trezor.io' },
  { name: 'USPS', aliases: 'usps', hostKeywords: 'usps', unconfirmedDomains: 'usps.com' },
  { name: 'Wells Fargo', aliases: 'wells fargo', hostKeywords: 'wellsfargo', unconfirmedDomains: 'wellsfargo.com' },
  { name: 'Australia Post', aliases: 'auspost, australia post', hostKeywords: 'auspost', unconfirmedDomains: 'auspost.com.au' },
];
