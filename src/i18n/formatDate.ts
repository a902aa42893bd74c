import { i18n } from './i18n';

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  longDay: { weekday: 'long', month: 'long', day: 'numeric' },
  longDayWithYear: { year: 'numeric', month: 'long', day: 'numeric' },
  shortDay: { weekday: 'short', month: 'short', day: 'numeric' },
  shortDayWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  dayWithTime: {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

// Constructing a formatter costs about 30 times as much as using one.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

export const formatDate = (
  date: Date,
  style: keyof typeof DATE_STYLES,
  locale: string,
): string => {
  // A formatter keeps the time zone in which it was constructed, so the key includes the offset.
  const cacheKey = `${locale} ${style} ${date.getTimezoneOffset()}`;
  const formatter =
    formatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, DATE_STYLES[style]);
  formatterCache.set(cacheKey, formatter);
  return formatter.format(date);
};

/** Returns "Today", "Yesterday" or the local date, with its year when that is not the current one. */
export const formatRelativeDay = (
  date: Date,
  locale: string,
  length: 'long' | 'short' = 'long',
): string => {
  const today = new Date();
  const yesterday = new Date(today);
  yesterday.setDate(today.getDate() - 1);

  if (date.toDateString() === today.toDateString()) {
    return i18n.t('dates.today');
  }
  if (date.toDateString() === yesterday.toDateString()) {
    return i18n.t('dates.yesterday');
  }
  const isCurrentYear = date.getFullYear() === today.getFullYear();
  return formatDate(
    date,
    isCurrentYear ? `${length}Day` : `${length}DayWithYear`,
    locale,
  );
};
