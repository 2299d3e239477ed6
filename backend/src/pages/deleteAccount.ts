import { createHash } from "node:crypto";
import escapeHtml from "escape-html";

/** The app's colours and shapes, from LOOK.md. */
const STYLE = `
:root { color-scheme: light dark; --page: #fafafa; --fill: #eff2f5; --ink: #000; --muted: #0009; --line: #0000002e; --danger: #c93838 }
@media (prefers-color-scheme: dark) {
  :root { --page: #0a0a0a; --fill: #1c1c1e; --ink: #fff; --muted: #ffffff8c; --line: #ffffff38; --danger: #f26d6d }
}
* { box-sizing: border-box; margin: 0 }
body { background: var(--page); color: var(--ink); font: 1rem/1.45 system-ui, sans-serif }
main, form { display: grid; gap: 16px; grid-template-columns: minmax(0, 1fr) }
main { max-width: 430px; margin: auto; padding: 40px 20px; overflow-wrap: anywhere }
h1 { font-size: 2rem; line-height: 1.15; letter-spacing: -0.02em }
p { color: var(--muted) }
strong { color: var(--ink) }
label { display: grid; gap: 4px; font-size: 0.875rem; font-weight: 600 }
input { width: 100%; min-height: 48px; padding: 0 12px; border: 1.5px solid var(--line); border-radius: 12px; background: var(--fill); color: inherit; font: 1rem system-ui, sans-serif }
button { min-height: 54px; border: 0; border-radius: 14px; background: var(--danger); color: var(--page); font: 600 1.0625rem system-ui, sans-serif; cursor: pointer }
button:active { opacity: 0.7 }
.overline { font-size: 0.75rem; font-weight: 600; letter-spacing: 1.2px; text-transform: uppercase }
[role="alert"] { color: var(--danger) }
`;

export const PAGE_POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash("sha256").update(STYLE).digest("base64")}'`,
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join("; ");

const page = (title: string, content: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Personalised Workout Plan</title>
<style>${STYLE}</style>
<main>
<p class="overline">Personalised Workout Plan</p>
<h1>${title}</h1>
${content}
<p><strong>This does not cancel a subscription.</strong> Cancel it in the store where you bought it. We keep the store's reference and dates for it, linked to no account.</p>
<p>Your plan and history were never on our server. To erase them, choose Delete all data in the app's Settings.</p>
</main>
</html>`;

export const formPage = (email = "", error = "") =>
  page(
    "Delete your account",
    `${error && `<p role="alert">${escapeHtml(error)}</p>`}
<p>Your email address, password and sign-ins are erased at once, for good.</p>
<form method="post">
<label>Email<input name="email" inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false" required value="${escapeHtml(email)}"></label>
<label>Password<input name="password" type="password" autocomplete="current-password" required></label>
<button>Delete account</button>
</form>
<p>On a phone that is signed in, Delete account in Settings does the same without a password.</p>`,
  );

export const deletedPage = (email: string) =>
  page("Account deleted", `<p>The account of <strong>${escapeHtml(email)}</strong> has been erased.</p>`);
