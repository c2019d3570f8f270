import escapeHtml from 'escape-html';

const asHtml = (text) => escapeHtml(text).replace(/\r?\n/g, '<br>');

/**
 * A mail's subject, text and HTML from plain strings. `facts` are `[label, value]` pairs, of which
 * empty ones are left out, and `link` is `{label, url}`.
 */
export function composeMail({ subject, intro, facts = [], closing, link }) {
  const given = facts.filter(([, value]) => value);
  const text = [
    intro,
    given.map(([label, value]) => `${label}: ${value}`).join('\n'),
    closing,
    link && `${link.label}: ${link.url}`,
    'Private Driver',
  ];
  const rows = given.map(
    ([label, value]) =>
      `<tr><th align="left" valign="top" style="padding:4px 16px 4px 0">${asHtml(label)}</th>` +
      `<td style="padding:4px 0">${asHtml(value)}</td></tr>`,
  );
  const html = [
    '<!doctype html><html lang="en"><body style="font:16px/1.5 system-ui,sans-serif">',
    '<h1 style="font-size:20px;border-bottom:2px solid #c9a84c">Private Driver</h1>',
    `<p>${asHtml(intro)}</p>`,
    rows.length && `<table>${rows.join('\n')}</table>`,
    closing && `<p>${asHtml(closing)}</p>`,
    link && `<p><a href="${escapeHtml(link.url)}">${asHtml(link.label)}</a></p>`,
    '</body></html>',
  ];
  return {
    subject: subject.replace(/\s+/g, ' '),
    text: `${text.filter(Boolean).join('\n\n')}\n`,
    html: html.filter(Boolean).join('\n'),
  };
}
