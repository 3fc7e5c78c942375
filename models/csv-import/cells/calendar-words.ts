import {createTokenSet} from '../tokens';

// English, German, Spanish, French, Italian and Dutch, as `splitTokens` returns them.
const MONTH_NAMES = [
  'january jan januar janner enero ene janvier janv gennaio gen januari',
  'february feb februar febrero fevrier fevr fev febbraio februari',
  'march mar marz maerz mrz marzo mars maart mrt',
  'april apr abril abr avril avr aprile',
  'may mai mayo maggio mag mei',
  'june jun juni junio juin giugno giu',
  'july jul juli julio juillet juil luglio lug',
  'august aug agosto ago aout augustus',
  'september sep sept septiembre septembre settembre set',
  'october oct oktober okt octubre octobre ottobre ott',
  'november nov noviembre novembre',
  'december dec dezember dez diciembre dic decembre dicembre',
].map(createTokenSet);

/** Weekdays, ordinal suffixes and particles, which add nothing to a date. */
export const DATE_FILLER_WORDS = createTokenSet(`
  monday tuesday wednesday thursday friday saturday sunday
  mon tue tues wed thu thur thurs fri sat sun st nd rd th of the at
  montag dienstag mittwoch donnerstag freitag samstag sonntag
  mo di mi do fr sa so den am um
  lunes martes miercoles jueves viernes sabado domingo
  lun mar mie jue vie sab dom de del el a las º °
  lundi mardi mercredi jeudi vendredi samedi dimanche mer jeu ven sam dim le er
  lunedi martedi mercoledi giovedi venerdi sabato domenica gio il alle ore
  maandag dinsdag woensdag donderdag vrijdag zaterdag zondag ma wo vr za zo om
`);

/** Returns 1 to 12, or 0 for a token that names no month. */
export function getMonthNumber(token: string): number {
  return MONTH_NAMES.findIndex(names => names.has(token)) + 1;
}
