import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palette';

export function useColors(): Palette {
  return useColorScheme() === 'dark' ? darkPalette : lightPalette;
}

/** `createStyles` must be declared at module level, so that its identity is stable. */
export function useStyles<Styles>(
  createStyles: (colors: Palette) => Styles,
): Styles {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}

function createNavigationTheme(colors: Palette): Theme {
  return {
    dark: colors === darkPalette,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.surfaceVariant,
      notification: colors.like,
    },
  };
}

export function useNavigationTheme(): Theme {
  return useStyles(createNavigationTheme);
}
