import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  type ColorName,
  colors,
  COMPACT_FONT_SCALE,
  type TextVariant,
  textVariants,
} from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives every digit the same width, for values that change or line up. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? COMPACT_FONT_SCALE : undefined}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
