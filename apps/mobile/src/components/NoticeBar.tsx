import { Banner, OnDark, Touchable } from '@rung/ui';
import { useEffect, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissNotice } from '@/application/notices';
import { useAppContext, useAppState } from '@/hooks/useAppContext';

const SHOWN_MS = { news: 4000, error: 12_000 };

export function NoticeBar(): ReactNode {
  const app = useAppContext();
  const notice = useAppState(state => state.notice);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    const timeout = setTimeout(
      () => dismissNotice(app),
      notice.isError ? SHOWN_MS.error : SHOWN_MS.news,
    );
    return () => clearTimeout(timeout);
  }, [app, notice]);

  if (!notice) return null;
  return (
    <OnDark>
      <Touchable
        role="button"
        onPress={() => dismissNotice(app)}
        className="absolute inset-x-gutter rounded-control border border-outline"
        style={{ top: top + 8 }}
      >
        {notice.isError ? (
          <Banner message={notice.message} />
        ) : (
          <Banner message={notice.message} tone="accent" icon="circle-check" />
        )}
      </Touchable>
    </OnDark>
  );
}
