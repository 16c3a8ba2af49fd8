import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, colors, COMPACT_FONT_SCALE, fonts } from '../theme';

const HERO_SIZE = 64;
const EXTRA_LIGHT_MIN_SIZE = 44;
/** Splitting on this pattern puts the figures at the odd indexes. */
const FIGURE_PATTERN = /([+−]?\d(?:[\d:.,]*\d)?|^[–—]$)/;

interface NumeralProps extends Omit<TextProps, 'children'> {
  /** Figures with their units, such as "7 h 12 min", "12:30 AM" or "69%". */
  text: string;
  size: number;
  unitSize?: number;
  color?: ColorName;
  unitColor?: ColorName;
  /** Keeps a value that changes each second from shifting sideways. */
  isTabular?: boolean;
}

/** A large value. Whatever is not a figure is set smaller, on the same baseline. */
export function Numeral({
  text,
  size,
  unitSize = Math.round(size * 0.45),
  color = 'primary',
  unitColor = 'secondary',
  isTabular = false,
  style,
  ...textProps
}: NumeralProps): ReactElement {
  const unitStyle = {
    fontFamily: fonts.light,
    fontSize: unitSize,
    letterSpacing: 0,
    color: colors[unitColor],
  };
  return (
    <NativeText
      maxFontSizeMultiplier={size >= HERO_SIZE ? 1 : COMPACT_FONT_SCALE}
      style={[
        {
          fontFamily: size >= EXTRA_LIGHT_MIN_SIZE ? fonts.extraLight : fonts.light,
          fontSize: size,
          lineHeight: Math.round(size * 1.15),
          letterSpacing: size * -0.02,
          fontVariant: isTabular ? ['tabular-nums'] : [],
          color: colors[color],
        },
        style,
      ]}
      {...textProps}
    >
      {text.split(FIGURE_PATTERN).map((part, index) =>
        index % 2 === 1 || part === '' ? (
          part
        ) : (
          <NativeText key={index} style={unitStyle}>
            {part}
          </NativeText>
        ),
      )}
    </NativeText>
  );
}
