import type { Language, Wording } from './language';

/** Whole halalas: the only form in which money is added up or stored. */
export type Halalas = number;

/** Riyals with two decimals, as they travel on the wire: "800.00". */
export type Money = string;

export const CURRENCY: Wording = { ar: 'ر.س', en: 'SAR' };

export function toMoney(amount: Halalas): Money {
  return (amount / 100).toFixed(2);
}

/** For amounts that the server wrote. What people type goes through `parseAmount`. */
export function toHalalas(money: Money): Halalas {
  return Math.round(Number(money) * 100);
}

/** A whole percent of an amount, rounded half-up. */
export function percentOf(amount: Halalas, percent: number): Halalas {
  return Math.floor((amount * percent + 50) / 100);
}

export function formatMoney(amount: Halalas, language: Language): string {
  return `${toMoney(amount).replace(/\B(?=(\d{3})+\.)/g, ',')} ${CURRENCY[language]}`;
}
