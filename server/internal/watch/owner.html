<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="color-scheme" content="light dark">
<title>Hearthwatch</title>
<style>
  :root {
    --background: #f5fafe; --surface: #fff; --border: #e1e9f3; --text: #0b2b45; --secondary: #566779;
    --primary: #07519c; --on-primary: #fff; --tint: #e9f2fd;
    --success: #067647; --success-tint: #e3f6ec; --warning: #93500a; --warning-tint: #fef3dc; --neutral-tint: #eaeff5;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --background: #0b1524; --surface: #15233a; --border: #263852; --text: #f1f5f9; --secondary: #9fb0c5;
      --primary: #7db8f7; --on-primary: #06213d; --tint: #1b3557;
      --success: #63d69e; --success-tint: #12372a; --warning: #f7c268; --warning-tint: #3d2e12; --neutral-tint: #22324a;
    }
  }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--background); color: var(--text); font: 1.0625rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; justify-content: center; gap: 10px; padding: 32px 16px 72px;
    background: linear-gradient(135deg, #07519c, #021c36); color: #fff; font-size: 1.375rem; font-weight: 700; }
  main { width: min(100% - 32px, 30rem); margin: -44px auto 0; padding: 24px 20px; background: var(--surface);
    border: 1px solid var(--border); border-radius: 22px; }
  h1 { margin: 12px 0; font-size: 1.5rem; line-height: 1.25; }
  p { margin: 12px 0 0; }
  ul { margin: 16px 0 0; padding: 0 0 0 20px; }
  li + li { margin-top: 8px; }
  form { margin-top: 20px; }
  form + form { margin-top: 12px; }
  button { width: 100%; min-height: 52px; padding: 8px 20px; border: 2px solid var(--primary); border-radius: 26px;
    background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 600; cursor: pointer; }
  button:active { opacity: 0.8; }
  button:focus-visible { outline: 3px solid var(--text); outline-offset: 2px; }
  button.secondary { background: none; color: var(--primary); }
  footer { max-width: 30rem; margin: 0 auto; padding: 20px 32px 40px; color: var(--secondary); font-size: 0.9375rem; text-align: center; }
  .status { display: inline-block; padding: 4px 12px; border-radius: 999px; background: var(--neutral-tint); font-size: 0.875rem; font-weight: 600; }
  .status.success { background: var(--success-tint); color: var(--success); }
  .status.warning { background: var(--warning-tint); color: var(--warning); }
  .address { padding: 12px 16px; border-radius: 12px; background: var(--tint); font-weight: 600; }
</style>
</head>
<body>
<header>
  <svg width="36" height="36" viewBox="0 0 64 64" aria-hidden="true">
    <path fill="currentColor" d="M30.3 3.6a3 3 0 0 1 3.4 0l22 15.2a3 3 0 0 1 1.3 2.5V35c0 12.6-9.7 21.8-24 26.6a3 3 0 0 1-2 0C16.7 56.8 7 47.6 7 35V21.3a3 3 0 0 1 1.3-2.5z"/>
    <path fill="#F9AE1F" d="M32 21.5a7.5 7.5 0 0 1 3.6 14.1l2.2 9.6a1.5 1.5 0 0 1-1.5 1.8h-8.6a1.5 1.5 0 0 1-1.5-1.8l2.2-9.6A7.5 7.5 0 0 1 32 21.5z"/>
  </svg>
  Hearthwatch
</header>
<main>
{{- if not .IsKnown}}
  <span class="status">Link not in use</span>
  <h1>This link no longer works</h1>
  <p>The email address may have been removed from Hearthwatch. If so, it is no longer being watched.</p>
  <p>If you copied the link, check that you copied all of it.</p>
{{- else if .Verified}}
  <span class="status success">Confirmed</span>
  <h1>You have agreed to Watch</h1>
  <p class="address">{{.Address}}</p>
  <p><strong>{{.Requester}}</strong> can be told when this address appears in a new data breach. You don’t need to do anything else.</p>
  <p>Keep our email. Its link brings you back here whenever you want to stop.</p>
  <form method="post" action="{{.URL}}/stop"><button class="secondary">Stop watching this address</button></form>
{{- else if .StoppedAt}}
  <span class="status">Stopped</span>
  <h1>This address is not being watched</h1>
  <p class="address">{{.Address}}</p>
  <p>We will not check it each day for <strong>{{.Requester}}</strong>, or notify them when it appears in a new breach.</p>
  {{- if .CanConfirm}}
  <form method="post" action="{{.URL}}/confirm"><button class="secondary">Allow Watch after all</button></form>
  {{- else}}
  <p>If you change your mind, ask them to send you a new link from the app.</p>
  {{- end}}
{{- else if .CanConfirm}}
  <span class="status warning">Waiting for you</span>
  <h1>May we watch this address for data breaches?</h1>
  <p class="address">{{.Address}}</p>
  <p><strong>{{.Requester}}</strong> has asked us to. Only agree if you know and trust them.</p>
  <ul>
    <li>They will see which breaches it appears in, and what kinds of data were taken.</li>
    <li>They will not see your emails or your passwords.</li>
    <li>We send the address to Have I Been Pwned each day to check it.</li>
    <li>You can stop at any time, from this page.</li>
  </ul>
  <form method="post" action="{{.URL}}/confirm"><button>Yes, watch this address</button></form>
  <form method="post" action="{{.URL}}/stop"><button class="secondary">No, don’t watch it</button></form>
{{- else}}
  <span class="status warning">Link expired</span>
  <h1>This link is more than 7 days old</h1>
  <p class="address">{{.Address}}</p>
  <p>We are not watching this address for <strong>{{.Requester}}</strong>. If you would like us to, ask them to send you a new link from the app.</p>
{{- end}}
</main>
<footer>Hearthwatch never asks for a password, a code or a payment on this page.</footer>
</body>
</html>
