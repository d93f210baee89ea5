import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '../../styles/useTheme';
import { SUIT_PATHS } from './suits';

const TILE_SIZE = 112;

/** Fills its parent with tone-on-tone suits. */
export function SuitPattern() {
  const { colors } = useTheme();
  const patternId = useId();
  const fill = colors.surfacePattern;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
            <Path d={SUIT_PATHS.spade} fill={fill} transform="translate(10 14) rotate(-14) scale(0.85)" />
            <Path d={SUIT_PATHS.heart} fill={fill} transform="translate(68 8) rotate(12) scale(0.8)" />
            <Path d={SUIT_PATHS.diamond} fill={fill} transform="translate(34 66) rotate(8) scale(0.85)" />
            <Path d={SUIT_PATHS.club} fill={fill} transform="translate(84 70) rotate(-10) scale(0.85)" />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
