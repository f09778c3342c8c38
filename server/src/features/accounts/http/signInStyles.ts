export const fontPath = '/auth/lexend.woff2';

/** The app's look, for the pages that the server draws itself. */
export const signInStyles = `
@font-face { font-family: Lexend; src: url(${fontPath}) format('woff2'); font-weight: 100 900; font-display: swap; }
:root {
  color-scheme: light dark;
  --page: #FFFFFF; --card: #F5F5F5; --border: #8A8A8A; --rule: #E5E5E5; --text: #0A0A0A; --secondary: #666666;
  --accent: #EFA04E; --on-accent: #0A0A0A; --link: #9A5410; --danger: #B2431A;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #242424; --card: #2A2A2A; --border: #7A7A7A; --rule: #333333; --text: #E5E5E5; --secondary: #B8B8B8;
    --link: #EFA04E; --danger: #F08A60;
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  display: grid; place-items: center; min-height: 100dvh; padding: 24px;
  background: var(--page); color: var(--text); font: 1rem/1.5 Lexend, system-ui, sans-serif;
}
main { width: 100%; max-width: 400px; }
h1 { margin-bottom: 32px; font-size: 1.75rem; line-height: 1.25; }
h2 { margin-top: 32px; font-size: 1rem; font-weight: 600; }
.product { margin-bottom: 8px; color: var(--secondary); font-weight: 500; }
.row { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; column-gap: 16px; }
.row, .row + input + label { min-height: 44px; }
label { display: flex; align-items: center; font-size: 0.875rem; font-weight: 500; }
input, button, .button { width: 100%; min-height: 48px; padding: 0 16px; border-radius: 8px; font: inherit; }
input { border: 1px solid var(--border); background: var(--page); color: inherit; }
input[readonly] { margin-bottom: 8px; border-color: transparent; background: var(--card); text-overflow: ellipsis; }
input[aria-invalid] { border-color: var(--danger); }
button { margin-top: 24px; border: 0; background: var(--accent); color: var(--on-accent); font-weight: 600; cursor: pointer; }
a { display: inline-flex; align-items: center; min-height: 44px; border-radius: 4px; color: var(--link); font-size: 0.875rem; }
.button {
  display: flex; align-items: center; justify-content: center; margin-top: 8px; text-align: center; text-decoration: none;
  border: 1px solid var(--rule); background: var(--card); color: var(--text); font-weight: 600;
}
.main { margin: 24px 0 8px; border: 0; background: var(--accent); color: var(--on-accent); }
p { overflow-wrap: anywhere; }
.error:empty { margin: 0; }
a:active, button:active { opacity: 0.7; }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }
input:focus-visible { outline-offset: -1px; }
input[aria-invalid]:focus-visible { outline-color: var(--danger); }
.error { margin-top: 8px; color: var(--danger); font-size: 0.875rem; }
.hint, .note { margin-top: 24px; color: var(--secondary); font-size: 0.875rem; }
.note { margin-top: 8px; }
.qr svg { display: block; width: 200px; margin: 16px auto; border-radius: 8px; }
.secret {
  margin-top: 8px; padding: 16px 8px; border-radius: 8px; background: var(--card); text-align: center;
  font: 0.8125rem/1.75 ui-monospace, monospace; white-space: pre-line; -webkit-user-select: all; user-select: all;
}
`;
