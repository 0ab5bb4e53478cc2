/* The app's tokens, from src/shared/theme. */

@font-face { font-family: Roboto; font-weight: 400; src: url(fonts/Roboto-Regular.woff2); }
@font-face { font-family: Roboto; font-weight: 500; src: url(fonts/Roboto-Medium.woff2); }
@font-face { font-family: Roboto; font-weight: 700; src: url(fonts/Roboto-Bold.woff2); }

:root {
  color-scheme: light dark;
  --background: light-dark(#f5f8f5, #0f1512);
  --card: light-dark(#ffffff, #19221d);
  --text: light-dark(#14211a, #edf3ee);
  --secondary-text: light-dark(#55645b, #a3b3a8);
  --divider: light-dark(#e0e7e1, #2a362f);
  --outline: light-dark(#7f8d84, #6f8076);
  --primary: light-dark(#1f7a3b, #72d28d);
  --on-primary: light-dark(#ffffff, #07210f);
  --gradient: linear-gradient(135deg, light-dark(#14562a, #0f2e1a), light-dark(#26813f, #17482a));
  --green: light-dark(#1b6e35, #86db9e);
  --green-tint: light-dark(#e4f3e8, #1a3524);
  --red: light-dark(#b92b27, #ff9d96);
  --card-shadow: 0 1px 2px #14211a14, 0 4px 12px #14211a0a;
}

.green { color: var(--green); background: var(--green-tint); }
.red { color: var(--red); background: light-dark(#fdebe9, #3e1d1b); }
.amber { color: light-dark(#8f5300, #f5be6b); background: light-dark(#fff2dc, #382a12); }
.blue { color: light-dark(#1d5bb8, #93bcfa); background: light-dark(#e7f0fd, #172a45); }
.violet { color: light-dark(#6640bf, #bfa8f7); background: light-dark(#f0ebfc, #2a2145); }
.rose { color: light-dark(#b02d65, #f79dc2); background: light-dark(#fce8f0, #3d1c2b); }
.teal { color: light-dark(#0a6b73, #75d5dc); background: light-dark(#dff3f4, #113336); }

* { box-sizing: border-box; }
body, h1, h2, p, dl, dd { margin: 0; }
body { font: 14px/20px Roboto, system-ui, sans-serif; color: var(--text); background: var(--background); overflow-wrap: break-word; }
h1 { font-size: 24px; line-height: 30px; }
h2 { font-size: 18px; line-height: 24px; }
strong { font-weight: 500; }
small { display: block; font-size: 12px; line-height: 18px; color: var(--secondary-text); }
a { color: var(--primary); font-weight: 500; text-decoration: none; }
a:hover, p a { text-decoration: underline; }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }

.secondary { color: var(--secondary-text); }
.overdue { font-weight: 500; color: var(--red); }
.nowrap { white-space: nowrap; }
.visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }
