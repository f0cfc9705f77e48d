import { removeBidiControls } from '@iou/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getFontSize } from '../theme/typography';
import { Text, type TextProps } from './Text';

/** The average width of a display character, as a multiple of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;

export function getFittingFontSize(text: string, availableWidth: number): number {
  const characterCount = removeBidiControls(text).length;
  const fittingSize = Math.floor(availableWidth / (characterCount * CHARACTER_WIDTH_RATIO));
  return Math.min(getFontSize('display'), fittingSize);
}

/** The one large number of a screen. Its line height shrinks with it, unlike `adjustsFontSizeToFit`. */
export function DisplayAmount({ children, ...props }: TextProps & { children: string }): ReactNode {
  const [width, setWidth] = useState(0);
  const fontSize = width > 0 ? getFittingFontSize(children, width) : undefined;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <Text variant="display" fontSize={fontSize} allowFontScaling={false} isAmount {...props}>
        {children}
      </Text>
    </View>
  );
}
