import { createCompiledCatalog, getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

const config = getConfig();
export const [catalogue] = await getCatalogs(config);

/** Brings each language's .po file in line with the messages in the code. */
export async function extractMessages() {
  const made = await catalogue.make({ clean: true, overwrite: true, orderBy: config.orderBy });
  if (!made) throw new Error('The messages could not be read from the code');
}

/** The module that a language is loaded from, and the messages that lack their translation. */
export async function compileLanguage(language) {
  const { messages, missing } = await catalogue.getTranslations(language, config);
  const { source, errors } = createCompiledCatalog(language, messages, { namespace: 'es' });
  const problems = [
    ...missing.map((message) => `${language}: no translation of "${message.source}"`),
    ...errors.map(({ source: text, error }) => `${language}: "${text}": ${error.message}`),
  ];
  return { source, problems };
}
