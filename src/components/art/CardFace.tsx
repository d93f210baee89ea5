import { Path, Rect, Text } from 'react-native-svg';

import type { Rank } from '../../engine/types';
import type { ColorName } from '../../styles/theme';
import { FONT_FAMILIES } from '../../styles/typography';
import { useTheme } from '../../styles/useTheme';
import { formatRank } from '../../utils/formatRank';
import { type Suit, SUIT_PATHS } from './suits';

export const CARD_WIDTH = 50;
export const CARD_HEIGHT = 70;

interface CardFaceProps {
  rank: Rank;
  suit: Suit;
  fill?: ColorName;
  /** Puts a small suit under the rank, for a card that another one partly covers. */
  isCovered?: boolean;
}

/** The SVG elements of a playing card, in a `CARD_WIDTH` × `CARD_HEIGHT` box. */
export function CardFace({ rank, suit, fill = 'cardFace', isCovered = false }: CardFaceProps) {
  const { colors } = useTheme();
  const inkColor = suit === 'heart' || suit === 'diamond' ? colors.suitRed : colors.suitBlack;
  return (
    <>
      <Rect width={CARD_WIDTH} height={CARD_HEIGHT} rx={7} fill={colors[fill]} />
      <Text x={6} y={23} fontSize={21} fontFamily={FONT_FAMILIES[800]} fill={inkColor}>
        {formatRank(rank)}
      </Text>
      <Path
        d={SUIT_PATHS[suit]}
        fill={inkColor}
        transform={isCovered ? 'translate(5.5 28) scale(0.56)' : 'translate(20 39)'}
      />
    </>
  );
}
