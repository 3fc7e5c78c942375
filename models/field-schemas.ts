import type {TFunction} from 'i18next';
import * as z from 'zod';
import {countTypedDecimals, parseDecimalInput} from './decimal-input';
import {convertToCents, MAX_AMOUNT} from './money';
import {MAX_TITLE_LENGTH} from './records';

/** What a form's schema needs to parse typed text and to word its errors. */
export interface SchemaContext {
  t: TFunction;
  formatTag: string;
}

export interface NumberLimits {
  minimum: number;
  maximum: number;
  maxFractionDigits: number;
}

// PostgreSQL cannot store NUL or an unpaired surrogate, so the server would refuse the record.
const UNSTORABLE_CHARACTERS = /[\0\u{d800}-\u{dfff}]/gu;

export function cleanText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '').trim();
}

/** Parses blank text as null. */
export function createTextSchema(
  {t}: SchemaContext,
  maxLength: number = MAX_TITLE_LENGTH,
): z.ZodType<string | null, string> {
  return z
    .string()
    .overwrite(cleanText)
    .max(maxLength, t('validation.tooLong', {count: maxLength}))
    .transform(text => text || null);
}

/** Parses blank text as null. */
export function createNumberSchema(
  {t, formatTag}: SchemaContext,
  limits: NumberLimits,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') {
      return null;
    }
    const value = parseDecimalInput(text, formatTag);
    const message = findNumberError(
      value,
      countTypedDecimals(text, formatTag),
      limits,
      t,
    );
    if (message) {
      context.addIssue({code: 'custom', message});
    }
    return value;
  });
}

/** Parses an amount of money as cents, and blank text as null. */
export function createAmountSchema(
  context: SchemaContext,
  minimum: number = 0,
): z.ZodType<number | null, string> {
  return createNumberSchema(context, {
    minimum,
    maximum: MAX_AMOUNT,
    maxFractionDigits: 2,
  }).transform(amount => (amount === null ? null : convertToCents(amount)));
}

/** Refuses a field that parses as null. */
export function requireValue<Output, Input>(
  schema: z.ZodType<Output | null, Input>,
  message: string,
): z.ZodType<Output, Input> {
  return schema.transform((value, context) => {
    if (value === null) {
      context.addIssue({code: 'custom', message});
      return z.NEVER;
    }
    return value;
  });
}

export function createBoatIdSchema({
  t,
}: SchemaContext): z.ZodType<string, string> {
  return z.string().min(1, t('validation.boatRequired'));
}

function findNumberError(
  value: number | null,
  decimalCount: number,
  {minimum, maximum, maxFractionDigits}: NumberLimits,
  t: TFunction,
): string | null {
  if (value === null) {
    return t('validation.notNumber');
  }
  if (value < minimum) {
    return t('validation.belowMinimum', {minimum});
  }
  if (value > maximum) {
    return t('validation.aboveMaximum', {maximum});
  }
  if (decimalCount <= maxFractionDigits) {
    return null;
  }
  return maxFractionDigits === 0
    ? t('validation.notInteger')
    : t('validation.tooManyDecimals', {count: maxFractionDigits});
}
