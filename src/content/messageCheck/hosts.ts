import { splitWords } from './words';

/** Top-level domains that are also everyday words, as in "see you there.call me". */
export const PROSE_ENDINGS = new Set(
  splitWords(`
    ah am as at baby be best boo book buy by call car care cool dad date day do eat family fast
    final food free fun game got ha help here hm home hot house how id im in is it kiss la like lol
    love ma me meet mm mom my na new next night no now off ok one open party phone pa play pm read
    run save school se sex shopping show smile so study talk to today tv us watch win work ya yo you
  `),
);

/** Services whose links redirect to an address that the link does not show. */
export const LINK_SHORTENERS = new Set(
  splitWords(`
    bit.ly bit.do bitly.com bl.ink buff.ly clck.ru cutt.ly cutt.us did.li goo.gl goo.su han.gl is.gd
    j.mp l.ead.me lihi.cc linktr.ee lnkd.in ln.run ow.ly q-r.to qr.codes qrco.de rb.gy rebrand.ly
    s.id short.gy short.io shorturl.at snip.ly soo.gd surl.li t.co t.ly tiny.cc tiny.one tinyurl.com
    tr.ee u.to urlz.fr v.gd x.gd
  `),
);

/**
 * Hosts on which anyone can publish a page, form, file or profile. The private section of the
 * Public Suffix List covers the others, such as pages.dev.
 */
export const USER_CONTENT_DOMAINS = new Set(
  splitWords(`
    000webhostapp.com canva.site discord.gg dropbox.com forms.gle glitch.me godaddysites.com ipfs.io
    jotform.com mystrikingly.com ngrok.io notion.site sharepoint.com square.site t.me telegra.ph
    tiktok.com typeform.com webnode.com webnode.page weebly.com weeblysite.com wetransfer.com
    wixsite.com wordpress.com x.com youtu.be youtube.com
  `),
);

/** Subdomains and first path segments under which a brand hosts what its customers create. */
export const USER_CONTENT_LABELS = new Set(
  splitWords(`
    answers channel checkout community discussions donate forum forums fundraiser invoice ncp pay
    paypalme pools qrcodes settleup
  `),
);

/** Mail providers at which anyone can register an address. */
export const FREE_MAIL_DOMAINS = new Set(
  splitWords(`
    aol.com btinternet.com gmail.com gmx.com gmx.co.uk googlemail.com hotmail.com hotmail.co.uk
    icloud.com live.com live.co.uk mail.com mail.ru me.com outlook.com proton.me protonmail.com
    sky.com virginmedia.com yahoo.com yahoo.co.uk yandex.com zoho.com
  `),
);

/** Top-level domains that are cheap to register in bulk and rare among established businesses. */
export const HIGH_ABUSE_ENDINGS = new Set(
  splitWords(`
    autos bar beauty bid boats bond buzz cam cc cf cfd christmas click cyou fit ga gq hair homes icu
    ink lat life loan lol makeup ml mom monster motorcycles pics pw qpon quest rest sbs shop skin
    su tk top vip wang win work xin xyz yachts
  `),
);

/** Words that phishing hosts put beside a brand's name. */
export const HOST_BAIT_WORDS = splitWords(`
  access account alert auth bank bill cancel claim confirm customer deliver device fee help info
  login logon missed online package parcel pay portal rebate refund renew resched review reward
  secur service ship signin support tax track unlock update valid verif wallet
`);
