package firm

// subdomainHosts give each customer a subdomain but are absent from the Public Suffix List.
var subdomainHosts = []string{
	"000webhostapp.com", "business.site", "carrd.co", "godaddysites.com", "jimdofree.com",
	"jimdosite.com", "mystrikingly.com", "site123.me", "square.site", "squarespace.com",
	"substack.com", "tilda.ws", "tumblr.com", "webnode.page", "weebly.com", "wordpress.com",
}

// pathHosts serve unrelated people under one domain, told apart by URL path or mailbox name.
var pathHosts = []string{
	// Social networks, messengers, app stores and user content.
	"apple.com", "calendly.com", "discord.com", "discord.gg", "dropbox.com", "facebook.com", "fb.com", "fb.me",
	"forms.gle", "github.com", "google.com", "instagram.com", "linkedin.com", "linktr.ee", "m.me",
	"medium.com", "pinterest.com", "reddit.com", "snapchat.com", "t.me", "telegram.me",
	"telegram.org", "threads.com", "threads.net", "tiktok.com", "trustpilot.com", "twitter.com",
	"wa.me", "whatsapp.com", "x.com", "youtu.be", "youtube.com",
	// Directories and marketplaces, whose pages small firms give the register as their website.
	"autotrader.co.uk", "checkatrade.com", "ebay.co.uk", "gumtree.com", "unbiased.co.uk",
	"vouchedfor.co.uk", "yell.com",
	// Link shorteners.
	"bit.ly", "buff.ly", "cutt.ly", "goo.gl", "is.gd", "lnkd.in", "ow.ly", "qrco.de", "rb.gy",
	"rebrand.ly", "s.id", "shorturl.at", "t.co", "t.ly", "tiny.cc", "tinyurl.com",
	// Mailbox providers.
	"aol.co.uk", "aol.com", "blueyonder.co.uk", "btconnect.com", "btinternet.com", "btopenworld.com",
	"fastmail.com", "gmail.com", "gmx.co.uk", "gmx.com", "googlemail.com", "hotmail.co.uk",
	"hotmail.com", "icloud.com", "live.co.uk", "live.com", "mail.com", "me.com", "msn.com",
	"ntlworld.com", "outlook.com", "pm.me", "proton.me", "protonmail.com", "sky.com", "talktalk.net",
	"tiscali.co.uk", "tutanota.com", "virginmedia.com", "yahoo.co.uk", "yahoo.com", "yandex.com",
	"ymail.com", "zoho.com",
}
