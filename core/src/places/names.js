// Places are stored under one name, whatever the language. This words that name for a reader, and
// needs no directory.
import { phrase, say } from '../language.js';

const TERMINAL = /^(.+) (Airport|Station|Port)$/;
const TERMINALS = {
  Airport: (name) => say('{name} Airport', { name }),
  Station: (name) => say('{name} Station', { name }),
  Port: (name) => say('{name} Port', { name }),
};

const ABROAD = new Map(
  Object.entries({
    Austria: phrase('Austria'),
    'Bosnia and Herzegovina': phrase('Bosnia and Herzegovina'),
    Croatia: phrase('Croatia'),
    Czechia: phrase('Czechia'),
    France: phrase('France'),
    Germany: phrase('Germany'),
    Hungary: phrase('Hungary'),
    Slovenia: phrase('Slovenia'),
    Spain: phrase('Spain'),
    Switzerland: phrase('Switzerland'),
    'Vatican City': phrase('Vatican City'),
    Avignon: phrase('Avignon'),
    Basel: phrase('Basel'),
    Bern: phrase('Bern'),
    Frankfurt: phrase('Frankfurt'),
    Geneva: phrase('Geneva'),
    Koper: phrase('Koper'),
    Lausanne: phrase('Lausanne'),
    Ljubljana: phrase('Ljubljana'),
    Lucerne: phrase('Lucerne'),
    Lyon: phrase('Lyon'),
    Marseille: phrase('Marseille'),
    Menton: phrase('Menton'),
    Munich: phrase('Munich'),
    Nice: phrase('Nice'),
    Nuremberg: phrase('Nuremberg'),
    Paris: phrase('Paris'),
    Prague: phrase('Prague'),
    Salzburg: phrase('Salzburg'),
    Split: phrase('Split'),
    Strasbourg: phrase('Strasbourg'),
    Stuttgart: phrase('Stuttgart'),
    Zagreb: phrase('Zagreb'),
    Zürich: phrase('Zürich'),
  }),
);

const translated = (name) => ABROAD.get(name)?.() ?? name;

/** A place's name or label in the language in use: "Aeroporto di Pisa", "Ginevra, Svizzera". */
export function shownName(stored) {
  if (!stored) return stored;
  const [, name, kind] = stored.match(TERMINAL) ?? [];
  return kind ? TERMINALS[kind](translated(name)) : stored.split(', ').map(translated).join(', ');
}

const KINDS = {
  municipality: phrase('Town'),
  locality: phrase('Locality'),
  airport: phrase('Airport'),
  station: phrase('Station'),
  port: phrase('Port'),
  foreign: phrase('Town abroad'),
};

/** What a place of this `kind` is called. */
export const placeKindLabel = (kind) => KINDS[kind]();
