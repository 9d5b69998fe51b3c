import type { Locale as DateLocale } from 'date-fns';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { it } from 'date-fns/locale/it';
import { ja } from 'date-fns/locale/ja';
import { ko } from 'date-fns/locale/ko';
import { ptBR } from 'date-fns/locale/pt-BR';
import { sv } from 'date-fns/locale/sv';
import type { TFunction } from 'i18next';

import type { Field } from '@/domain/definition/schema';
import type { Locale } from '@/domain/identity';
import { parseDateValue } from '@/domain/records/dateValue';
import type { FieldValue } from '@/domain/records/schema';
import type { DecimalSeparator } from '@/domain/records/typedNumber';

const DATE_LOCALES: Record<Locale, DateLocale> = { en: enUS, sv, de, fr, es, it, pt: ptBR, ja, ko };

const DATE_STYLES = {
  full: { year: 'numeric', month: 'short', day: 'numeric' },
  dayOfYear: { month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Formats numbers, dates and field values for one language. Intl objects are slow to create in Hermes. */
export class Formatter {
  private readonly numberFormats = new Map<string | undefined, Intl.NumberFormat>();
  private readonly dateFormats = new Map<string, Intl.DateTimeFormat>();

  constructor(
    readonly language: Locale,
    /** A BCP 47 tag of `language` and the device's region. */
    readonly localeTag: string,
    /** That of the device's region: the one on its number pad, and the one that Excel expects there. */
    readonly decimalSeparator: DecimalSeparator,
    private readonly t: TFunction
  ) {}

  formatNumber(value: number, currencyCode?: string): string {
    const numberFormat =
      this.numberFormats.get(currencyCode) ??
      new Intl.NumberFormat(this.localeTag, {
        maximumFractionDigits: 15,
        ...(currencyCode && { style: 'currency', currency: currencyCode }),
      });
    this.numberFormats.set(currencyCode, numberFormat);
    return numberFormat.format(value);
  }

  getCurrencySymbol(currencyCode: string): string {
    // Hermes on iOS has no `formatToParts`.
    return this.formatNumber(0, currencyCode)
      .replace(/0([.,]0+)?/, '')
      .trim();
  }

  formatDate(date: Date | string, style: keyof typeof DATE_STYLES): string {
    // A format keeps the time zone in which it was created, and a phone can travel.
    const cacheKey = `${style}/${new Date().getTimezoneOffset()}`;
    const dateFormat =
      this.dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(this.localeTag, DATE_STYLES[style]);
    this.dateFormats.set(cacheKey, dateFormat);
    return dateFormat.format(new Date(date));
  }

  /** Omits the year if it is the current one. */
  formatShortDate(date: Date | string, now: Date): string {
    return this.formatDate(
      date,
      new Date(date).getFullYear() === now.getFullYear() ? 'dayOfYear' : 'full'
    );
  }

  formatDay(instant: string, now: Date): string {
    const dayCount = differenceInCalendarDays(now, instant);
    if (dayCount === 0) return this.t('time.today');
    return dayCount === 1 ? this.t('time.yesterday') : this.formatShortDate(instant, now);
  }

  /** Returns the time, preceded by the date unless that is the day of `reference`. */
  formatDateTime(instant: string, reference: Date): string {
    const time = this.formatDate(instant, 'time');
    return differenceInCalendarDays(reference, instant) === 0
      ? time
      : `${this.formatShortDate(instant, reference)} ${time}`;
  }

  /** Returns a compact age for a list row: "now", "4 min", "2 h", "Yesterday", "Thu", "Jan 2". */
  formatAge(instant: string, now: Date): string {
    const minuteCount = differenceInMinutes(now, instant);
    const dayCount = differenceInCalendarDays(now, instant);
    if (minuteCount < 1) return this.t('time.now');
    if (minuteCount < 60) return this.t('time.minutes', { value: minuteCount });
    if (dayCount === 0) return this.t('time.hours', { value: Math.floor(minuteCount / 60) });
    return dayCount > 1 && dayCount < 7
      ? this.formatDate(instant, 'weekday')
      : this.formatDay(instant, now);
  }

  formatTimeAgo(instant: string, now: Date): string {
    if (differenceInMinutes(now, instant) < 1) return this.t('time.justNow');
    return formatDistanceStrict(instant, now, {
      addSuffix: true,
      locale: DATE_LOCALES[this.language],
    });
  }

  /** Returns the text of a field value, or `''` if it is empty. */
  formatValue(
    field: Pick<Field, 'type' | 'currencyCode'>,
    value: FieldValue | undefined,
    getUserName: (userId: string) => string = String
  ): string {
    if (field.type === 'checkbox') return this.t(value ? 'common.yes' : 'common.no');
    if (value === null || value === undefined) return '';
    if (typeof value === 'number') {
      return this.formatNumber(value, field.type === 'currency' ? field.currencyCode : undefined);
    }
    if (field.type === 'date') return this.formatDate(parseDateValue(String(value)), 'full');
    if (field.type === 'person') return getUserName(String(value));
    return field.type === 'photo' ? this.t('fieldTypes.photo') : String(value);
  }
}
