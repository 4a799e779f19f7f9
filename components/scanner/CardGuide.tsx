import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Mask, Rect } from 'react-native-svg';

import { CARD_ASPECT_RATIO, COLORS, RADII } from '@/constants/theme';
import type { Size } from '@/core/pdf/types';

const SIDE_MARGIN = 20;

/** Dims the live view around a centred, card-shaped cut-out. */
export function CardGuide() {
  const [containerSize, setContainerSize] = useState<Size>({ width: 2 * SIDE_MARGIN, height: 0 });
  const width = containerSize.width - 2 * SIDE_MARGIN;
  const height = width / CARD_ASPECT_RATIO;
  const cutOut = {
    x: SIDE_MARGIN,
    y: (containerSize.height - height) / 2,
    width,
    height,
    rx: RADII.note,
  };

  return (
    <View
      aria-hidden
      className="absolute inset-0"
      onLayout={(event) => setContainerSize(event.nativeEvent.layout)}
    >
      <Svg width={containerSize.width} height={containerSize.height}>
        <Defs>
          <Mask id="cardCutOut">
            <Rect width="100%" height="100%" fill={COLORS.foreground} />
            <Rect {...cutOut} fill={COLORS.background} />
          </Mask>
        </Defs>
        <Rect width="100%" height="100%" fill={COLORS['camera-mask']} mask="url(#cardCutOut)" />
        <Rect {...cutOut} fill="none" stroke={COLORS.foreground} strokeWidth={3} />
      </Svg>
    </View>
  );
}
