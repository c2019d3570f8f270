import escapeHtml from 'escape-html';
import { i18n, LANGUAGES } from '#core';

const STYLE = `
  :root { color-scheme: dark }
  * { box-sizing: border-box }
  body { margin: 0; min-height: 100vh; display: grid; place-items: center; padding: 20px;
    background: #0A0A0F; color: #F0EFE8; font: 500 16px/1.5 system-ui, sans-serif }
  main { width: 100%; max-width: 400px; padding: 28px 24px; text-align: center;
    overflow-wrap: anywhere; border: 1px solid #FFFFFF21; border-radius: 20px;
    background: linear-gradient(#1C1C26, #13131A) }
  header { color: #C9A84C; font-size: 13px; font-weight: 700; letter-spacing: 1.6px;
    text-transform: uppercase }
  h1 { margin: 12px 0; font-size: 26px; line-height: 1.2 }
  p { margin: 12px 0 0; color: #9997A0 }
  strong { display: block; margin: 20px 0; padding: 14px; border-radius: 16px; color: #E8C76B;
    font-size: 30px; font-weight: 800; background: linear-gradient(#C9A84C26, #C9A84C0D) }
  a { display: inline-block; margin-top: 12px; padding: 12px; color: #C9A84C }
  form { margin-top: 24px }
  button { width: 100%; min-height: 50px; margin-top: 12px; border: 1px solid #C9A84C;
    border-radius: 30px; background: none; color: #C9A84C; font: inherit; font-weight: 700;
    cursor: pointer }
  button:first-child { margin: 0; color: #000; background: linear-gradient(90deg, #C9A84C, #E8C76B) }
  button:active { transform: scale(0.96) }`;

const element = (tag, text) => (text ? `<${tag}>${escapeHtml(text)}</${tag}>` : '');
const button = ([value, label]) =>
  `<button name="choice" value="${escapeHtml(value)}">${escapeHtml(label)}</button>`;

/**
 * Sends a small page in the app's look, marked as being in the language in use. `choices` maps each
 * posted value to its button's label.
 */
export function sendPage(reply, { brand, title, amount, lines, choices, link }) {
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store')
    .send(`<!doctype html>
<html lang="${LANGUAGES[i18n.locale].tag}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
${element('title', `${title} · ${brand}`)}
<style>${STYLE}</style>
<main>
${element('header', brand)}
${element('h1', title)}
${element('strong', amount)}
${lines.map((line) => element('p', line)).join('\n')}
${choices ? `<form method="post">${Object.entries(choices).map(button).join('')}</form>` : ''}
${link ? `<a href="${escapeHtml(link.url)}">${escapeHtml(link.label)}</a>` : ''}
</main>
</html>`);
}
