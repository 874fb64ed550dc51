import { Sheet as BareSheet, type SheetProps } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';

export function Sheet(props: Omit<SheetProps, 'closeLabel'>): ReactNode {
  return <BareSheet closeLabel={t('common.close')} {...props} />;
}
