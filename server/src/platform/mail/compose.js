import escapeHtml from 'escape-html';
import { inLanguage, SOURCE_LANGUAGE, spoken } from '#core';

const asHtml = (text) => escapeHtml(spoken(text)).replace(/\r?\n/g, '<br>');
const linkText = ({ label, url }) => `${spoken(label)}: ${url}`;
const linkHtml = ({ label, url }) => `<a href="${escapeHtml(url)}">${asHtml(label)}</a>`;

const givenFacts = (facts) =>
  spoken(facts ?? [])
    .map((pair) => pair.map(spoken))
    .filter(([, value]) => value);

const factsText = (facts) =>
  givenFacts(facts)
    .map(([label, value]) => `${label}: ${value}`)
    .join('\n');

function factsHtml(facts) {
  const rows = givenFacts(facts).map(
    ([label, value]) =>
      `<tr><th align="left" valign="top" style="padding:4px 16px 4px 0">${asHtml(label)}</th>` +
      `<td valign="top" style="padding:4px 0;word-break:break-word">${asHtml(value)}</td></tr>`,
  );
  return rows.length && `<table>${rows.join('\n')}</table>`;
}

const joined = (parts, separator) => parts.filter(Boolean).join(separator);

const asText = ({ intro, facts, items = [], closing, link, footer }) =>
  joined(
    [
      spoken(intro),
      factsText(facts),
      ...items.map((item) =>
        joined([spoken(item.title), factsText(item.facts), linkText(item.link)], '\n'),
      ),
      spoken(closing),
      link && linkText(link),
      'Private Driver',
      footer && linkText(footer),
    ],
    '\n\n',
  );

const asPage = ({ intro, facts, items = [], closing, link, footer }, language) =>
  joined(
    [
      `<!doctype html><html lang="${language}"><body style="font:16px/1.5 system-ui,sans-serif">`,
      '<h1 style="font-size:20px;border-bottom:2px solid #c9a84c">Private Driver</h1>',
      `<p>${asHtml(intro)}</p>`,
      factsHtml(facts),
      ...items.flatMap((item) => [
        `<h2 style="font-size:17px;margin:24px 0 4px">${asHtml(item.title)}</h2>`,
        factsHtml(item.facts),
        `<p style="margin-top:4px">${linkHtml(item.link)}</p>`,
      ]),
      closing && `<p>${asHtml(closing)}</p>`,
      link && `<p>${linkHtml(link)}</p>`,
      footer && `<p style="font-size:13px;margin-top:32px">${linkHtml(footer)}</p>`,
      '</body></html>',
    ],
    '\n',
  );

/**
 * A mail's subject, text and HTML in `language`, from phrases or finished texts. `facts` are
 * `[label, value]` pairs, of which empty ones are left out. `link` and `footer` are `{label, url}`,
 * and each of `items` is a section, `{title, facts, link}`.
 */
export const composeMail = ({ language = SOURCE_LANGUAGE, ...content }) =>
  inLanguage(language, () => ({
    subject: spoken(content.subject).replace(/\s+/g, ' '),
    text: `${asText(content)}\n`,
    html: asPage(content, language),
  }));
