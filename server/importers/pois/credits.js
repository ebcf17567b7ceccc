// The attributions in knownSources.json are the wording that each publisher requires.
import KNOWN_SOURCES from './knownSources.json' with { type: 'json' };

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const CDLA_URL = 'https://cdla.dev/permissive-2-0/';

const LICENCES = {
  cc0: { licence: 'CC0 1.0', licenceUrl: 'https://creativecommons.org/publicdomain/zero/1.0/' },
  ccByAndOdbl: { licence: 'CC BY 4.0 and ODbL 1.0', licenceUrl: OSM_COPYRIGHT_URL },
  cdla: { licence: 'CDLA Permissive 2.0', licenceUrl: CDLA_URL },
  cdlaAndApache: { licence: 'CDLA Permissive 2.0 and Apache 2.0', licenceUrl: CDLA_URL },
  iodl: { licence: 'Italian Open Data License 2.0' },
  licenceOuverte: { licence: 'Licence Ouverte 2.0' },
  mit: { licence: 'MIT License', licenceUrl: 'https://opensource.org/license/mit' },
  ogl: {
    licence: 'Open Government Licence v3.0',
    licenceUrl: 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/',
  },
  spanishReuse: { licence: 'Spanish public sector reuse terms (Ley 37/2007)' },
  tfl: { licence: 'TfL Transport Data Service licence' },
  usPublicDomain: { licence: 'US public domain' },
};

const OSM_CREDIT = {
  attribution: '© OpenStreetMap contributors',
  licence: 'ODbL 1.0',
  licenceUrl: OSM_COPYRIGHT_URL,
};

export const GEONAMES_SOURCE = {
  name: 'geonames',
  attribution: 'Town data from GeoNames (geonames.org), filtered',
  licence: 'CC BY 4.0',
  licenceUrl: 'https://creativecommons.org/licenses/by/4.0/',
};

/** Returns `{ attribution, licence, licenceUrl }`, or undefined for an unknown source. */
export function findCredit(sourceName, { hasOsmRows }) {
  if (Object.hasOwn(KNOWN_SOURCES, sourceName)) {
    const { attribution, licenceId } = KNOWN_SOURCES[sourceName];
    return { attribution, ...LICENCES[licenceId] };
  }
  return hasOsmRows || /\bosm\b/i.test(sourceName) ? OSM_CREDIT : undefined;
}
