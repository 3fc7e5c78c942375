import {convertToMetric} from '../../units';
import {createTokenSet, splitTokens} from '../tokens';

/** The factor that converts each unit, spelled as joined tokens, to the stored unit. */
export type UnitFactors = ReadonlyMap<string, number>;

const LITRES_PER_IMPERIAL_GALLON = 4.54609;
const REPETITION_WORDS = createTokenSet(
  'every alle cada tous toutes les ogni elke',
);

function createUnitFactors(factorByUnits: Record<string, number>): UnitFactors {
  return new Map(
    Object.entries(factorByUnits).flatMap(([units, factor]) =>
      units.split(' ').map(unit => [unit, factor]),
    ),
  );
}

export const FUEL_UNITS = createUnitFactors({
  'l lt ltr ltrs litre litres liter liters litro litros litri': 1,
  'gal gals gallon gallons gallonen galones galloni usg usgal usgallons':
    convertToMetric(1, 'gal'),
  'impgal impgallons imperialgal imperialgallons ukgal ukgallons galuk galimp gallonsuk gallonsimp gallonsimperial':
    LITRES_PER_IMPERIAL_GALLON,
});

export const HOUR_UNITS = createUnitFactors({
  'h hr hrs hour hours std stunden bh hora horas heure heures ore u uur uren': 1,
});

export const MONTH_UNITS = createUnitFactors({
  'mo month months monat monate mes meses mois mese mesi mnd maand maanden': 1,
  'yr yrs year years jahr jahre ano anos an ans anno anni jaar': 12,
});

export const DAY_UNITS = createUnitFactors({
  'd day days tag tage dia dias jour jours giorno giorni dag dagen': 1,
});

/** Returns the key in `UnitFactors` for the text around a number: `months` for "every 6 months". */
export function getUnitKey(unitText: string): string {
  return splitTokens(unitText)
    .filter(token => !REPETITION_WORDS.has(token))
    .join('');
}

/** Returns the factor of the unit that a header names. "imp gal" wins over its "gal". */
export function findHeaderUnitFactor(
  headerTokens: readonly string[],
  units: UnitFactors,
): number | undefined {
  const tokenPairs = headerTokens
    .slice(1)
    .map((token, index) => headerTokens[index] + token);
  const unit = [...tokenPairs, ...headerTokens].find(key => units.has(key));
  return unit === undefined ? undefined : units.get(unit);
}
