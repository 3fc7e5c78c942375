import {listAliases} from '../csv/aliases';
import {HEADER_ALIASES} from '../csv/header-aliases';
import {HOUR_UNITS} from './cells/unit-tokens';
import {createAliasLookup, getMatchKey, splitTokens} from './tokens';

const findSideByAlias = createAliasLookup({
  port: {
    en: 'Port|Left',
    de: 'Backbord|BB',
    es: 'Babor',
    fr: 'Bâbord',
    it: 'Sinistra|Sinistro|Babordo|SX',
    nl: 'Bakboord',
  },
  starboard: {
    en: 'Starboard|Stbd|Right',
    de: 'Steuerbord|StB',
    es: 'Estribor',
    fr: 'Tribord',
    it: 'Dritta|Destra|Destro|Tribordo|DX',
    nl: 'Stuurboord|SB',
  },
});

/** Returns the side that any word of `name` gives. */
export function findEngineSide(name: string): 'port' | 'starboard' | undefined {
  return splitTokens(name).map(findSideByAlias).find(Boolean);
}

/** Returns "Port" for "Port engine hours (h)", and null for "Engine hours". */
export function getHeaderEngineName(header: string): string | null {
  const hoursTokens = listAliases(HEADER_ALIASES.engineHours).flatMap(
    splitTokens,
  );
  const nameWords = header.split(/[\s()[\]_:·-]+/).filter(word => {
    const key = getMatchKey(word);
    return key !== '' && !HOUR_UNITS.has(key) && !hoursTokens.includes(key);
  });
  return nameWords.join(' ') || null;
}
