import { use, type PropsWithChildren, type ReactNode } from 'react';
import { ScopedTheme } from 'uniwind';
import { DarkPaletteContext, PaletteContext } from './colors';

/** For what lies on a hero card or a photo, which are dark in both themes. */
export function OnDark({ children }: PropsWithChildren): ReactNode {
  return (
    <ScopedTheme theme="dark">
      <PaletteContext value={use(DarkPaletteContext)}>{children}</PaletteContext>
    </ScopedTheme>
  );
}
