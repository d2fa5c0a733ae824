import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

type ColorScheme = 'light' | 'dark';

const COLORS_BY_SCHEME = { light: lightColors, dark: darkColors };

export const ColorSchemeContext = createContext<ColorScheme>('light');

export const useColors = (): Colors =>
  COLORS_BY_SCHEME[use(ColorSchemeContext)];

/** Returns a hook for a style sheet that is built once for each color scheme. */
export const createStylesHook = <Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): (() => Styles) => {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const useStyles = (): Styles => {
    const scheme = use(ColorSchemeContext);
    const styles =
      stylesByScheme[scheme] ??
      StyleSheet.create(buildStyles(COLORS_BY_SCHEME[scheme]));
    stylesByScheme[scheme] = styles;
    return styles;
  };
  return useStyles;
};
