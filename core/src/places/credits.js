import { phrase, spoken } from '../language.js';

const PUBLIC_DOMAIN = phrase('Public domain');

const SOURCES = [
  {
    name: 'ISTAT',
    gives: phrase(
      'Names, codes and population of regions, provinces and municipalities; distances that the road estimates are fitted to',
    ),
    licence: 'CC BY 3.0 IT',
    url: 'https://www.istat.it',
  },
  {
    name: 'GeoNames',
    gives: phrase('Positions and altitudes of towns, and localities'),
    licence: 'CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    name: 'OurAirports',
    gives: phrase('Positions of airports'),
    licence: PUBLIC_DOMAIN,
    url: 'https://ourairports.com',
  },
  {
    name: 'Trainline',
    gives: phrase('Positions of railway stations'),
    licence: 'ODbL 1.0',
    url: 'https://github.com/trainline-eu/stations',
  },
  {
    name: 'Natural Earth',
    gives: phrase('Main roads, and outlines of provinces and neighbouring countries'),
    licence: PUBLIC_DOMAIN,
    url: 'https://www.naturalearthdata.com',
  },
  {
    name: 'GSHHG',
    gives: phrase('Coasts and lakes that the roads keep clear of'),
    licence: 'LGPL',
    url: 'https://www.soest.hawaii.edu/pwessel/gshhg/',
  },
  {
    name: 'OpenStreetMap contributors',
    gives: phrase('Outlines of lakes; drive times that the road estimates are fitted to'),
    licence: 'ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
];

/** The open data behind the directory, the roads and the map, worded as each field is read. */
export const DATA_CREDITS = SOURCES.map(({ name, gives, licence, url }) => ({
  name,
  get gives() {
    return spoken(gives);
  },
  get licence() {
    return spoken(licence);
  },
  url,
}));
