import { useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScopedTheme, useCSSVariable } from 'uniwind';
import { DarkPaletteContext, PaletteContext, type Palette } from './colors';

function useToken(token: keyof Palette): string | undefined {
  return useCSSVariable(`--color-${token}`)?.toString();
}

function useThemePalette(): Palette {
  return {
    strong: useToken('strong'),
    quiet: useToken('quiet'),
    accent: useToken('accent'),
    'on-accent': useToken('on-accent'),
    positive: useToken('positive'),
    caution: useToken('caution'),
    danger: useToken('danger'),
    page: useToken('page'),
    card: useToken('card'),
    sunken: useToken('sunken'),
    outline: useToken('outline'),
    wash: useToken('wash'),
  } satisfies Record<keyof Palette, unknown>;
}

/** Tells its parent the colours of the fixed theme that it stands in. */
function PaletteReader({ onRead }: { onRead: (palette: Palette) => void }): null {
  const [palette] = useState(useThemePalette());
  useLayoutEffect(() => onRead(palette), [onRead, palette]);
  return null;
}

/** Reads the colours of `theme.css` once for the whole app, so that no icon or figure has to. */
export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
  const palette = useThemePalette();
  const [darkPalette, setDarkPalette] = useState(palette);
  return (
    <PaletteContext value={palette}>
      <ScopedTheme theme="dark">
        <PaletteReader onRead={setDarkPalette} />
      </ScopedTheme>
      <DarkPaletteContext value={darkPalette}>{children}</DarkPaletteContext>
    </PaletteContext>
  );
}
