import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { useTheme } from '../../styles/useTheme';
import { CARD_HEIGHT, CARD_WIDTH, CardFace } from './CardFace';

const VIEW_BOX = { width: 124, height: 88 };

const CARDS = [
  { rank: 2, suit: 'club', isCovered: true, transform: 'translate(2 17) rotate(-16)' },
  { rank: 3, suit: 'heart', isCovered: true, transform: 'translate(37 1)' },
  { rank: 4, suit: 'spade', fill: 'surfaceHighlight', transform: 'translate(74 3) rotate(16)' },
] as const;

/** Three fanned cards, the third in amber. */
export function AppMark({ width }: { width: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        {CARDS.map(({ transform, ...face }) => (
          <G key={face.rank} transform={transform}>
            <Rect
              x={-1}
              y={0.5}
              width={CARD_WIDTH + 1.5}
              height={CARD_HEIGHT + 1}
              rx={8}
              fill={colors.onFill}
              opacity={0.16}
            />
            <CardFace {...face} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
