import { createContext, use } from 'react';

/** The colours that text and icons come in. */
export type Tone = 'strong' | 'quiet' | 'accent' | 'on-accent' | 'positive' | 'caution' | 'danger';

type Token = Tone | 'page' | 'card' | 'sunken' | 'outline' | 'wash';

export type Palette = Partial<Record<Token, string>>;

export const PaletteContext = createContext<Palette>({});

export const DarkPaletteContext = createContext<Palette>({});

/** A token of `theme.css` as a value, for what cannot take a class name. */
export function useColor(token: Token): string | undefined {
  return use(PaletteContext)[token];
}

/** The colours of competition bells, the same in both themes. */
export const HUES = {
  pink: '#E98AB4',
  blue: '#4C8FE0',
  yellow: '#EFC53F',
  purple: '#9468D6',
  green: '#47A868',
  orange: '#EE8A3C',
  red: '#DC4B44',
  steel: '#93A5AD',
};

export type Hue = keyof typeof HUES;
