import { usePreventRemove } from '@react-navigation/native';
import { Screen } from '@rung/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { Header } from '@/components/Header';

type PreviewDetailProps = PropsWithChildren<{
  title: string;
  footer?: ReactNode;
  onBack: () => void;
}>;

/** A list that opens from the preview. The back button and the swipe return to the preview. */
export function PreviewDetail({ title, footer, onBack, children }: PreviewDetailProps): ReactNode {
  usePreventRemove(true, onBack);
  return (
    <Screen hasOwnScroll footer={footer} header={<Header onBack={onBack} title={title} />}>
      {children}
    </Screen>
  );
}
