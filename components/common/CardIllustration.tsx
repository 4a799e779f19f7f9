import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

const VIEW_BOX = { width: 176, height: 112 };
const DETAIL_COLOR = COLORS['on-accent'];

function CardFront() {
  return (
    <>
      <G fill={DETAIL_COLOR} opacity={0.16}>
        <Rect x={14} y={24} width={46} height={60} rx={8} />
        <Rect x={72} y={29} width={68} height={7} rx={3.5} />
        <Rect x={72} y={46} width={86} height={7} rx={3.5} />
        <Rect x={72} y={63} width={50} height={7} rx={3.5} />
      </G>
      <G fill="none" stroke={DETAIL_COLOR} strokeLinecap="round">
        <Circle cx={37} cy={49} r={6} strokeWidth={2.4} />
        <Path d="M27 65a10 10 0 0 1 20 0" strokeWidth={2.4} />
        <Path
          d="M150 90a7 7 0 0 1 0 7M154 87.5a12 12 0 0 1 0 12M158 85a17 17 0 0 1 0 17"
          strokeWidth={1.6}
        />
      </G>
    </>
  );
}

/** The back, with the three lines of the machine-readable zone stressed. */
function CardBack() {
  return (
    <>
      <G fill={DETAIL_COLOR} opacity={0.16}>
        <Rect x={14} y={18} width={30} height={24} rx={6} />
        <Rect x={56} y={20} width={84} height={6} rx={3} />
        <Rect x={56} y={34} width={56} height={6} rx={3} />
      </G>
      <Path
        d="M15 68h147M15 81h147M15 94h147"
        stroke={DETAIL_COLOR}
        strokeWidth={6}
        strokeDasharray="3.4 1.5"
      />
    </>
  );
}

interface CardIllustrationProps {
  width: number;
  side?: 'front' | 'back';
  tiltDegrees?: number;
}

export function CardIllustration({
  width,
  side = 'front',
  tiltDegrees = 0,
}: CardIllustrationProps) {
  const gradientId = useId();
  const height = (width * VIEW_BOX.height) / VIEW_BOX.width;

  return (
    <View aria-hidden style={{ transform: [{ rotate: `${tiltDegrees}deg` }] }}>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
            <Stop offset={0} stopColor={COLORS['accent-light']} />
            <Stop offset={0.5} stopColor={COLORS.accent} />
            <Stop offset={1} stopColor={COLORS['accent-dark']} />
          </LinearGradient>
        </Defs>
        <Rect {...VIEW_BOX} rx={14} fill={`url(#${gradientId})`} />
        {side === 'front' ? <CardFront /> : <CardBack />}
      </Svg>
    </View>
  );
}
