import type { TFunction } from 'i18next';

import { formatByteCount } from '@/i18n/formatByteCount';

/** Returns text such as "48 strips · 86 MB". */
export const formatContents = (
  t: TFunction,
  stripCount: number,
  byteCount: number,
): string =>
  t('backup.libraryContents', {
    strips: t('common.stripCount', { count: stripCount }),
    size: formatByteCount(byteCount),
  });
