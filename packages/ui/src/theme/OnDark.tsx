import type { PropsWithChildren, ReactNode } from 'react';
import { ScopedTheme } from 'uniwind';

/** For what lies on a hero card or a photo, which are dark in both themes. */
export function OnDark({ children }: PropsWithChildren): ReactNode {
  return <ScopedTheme theme="dark">{children}</ScopedTheme>;
}
