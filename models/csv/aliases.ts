import {LANGUAGES, type Language} from '../locale';

/** Names separated by `|`, best match first. An export writes the first one. */
export type Aliases = Record<Language, string>;

export function getPrimaryAlias(aliases: Aliases, language: Language): string {
  const [primaryAlias = ''] = aliases[language].split('|');
  return primaryAlias;
}

export function listAliases(aliases: Aliases): string[] {
  return LANGUAGES.flatMap(language => aliases[language].split('|'));
}
