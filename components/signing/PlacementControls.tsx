import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { ChoiceGroup } from '@/components/common/ChoiceGroup';
import type { Tone } from '@/components/common/Text';
import { COLORS } from '@/constants/theme';
import { SIGNATURE_BOX_SIZE } from '@/core/pdf/placement';
import { type Corner, CORNERS, type PageSelector, type Placement } from '@/core/pdf/types';

const PAGE_CHOICES = ['first', 'last', 'tap'] as const;
type PageChoice = (typeof PAGE_CHOICES)[number];

function getPageChoice({ mode, page }: Placement): PageChoice | undefined {
  if (mode === 'tap') return 'tap';
  return typeof page === 'number' ? undefined : page;
}

interface PlacementControlsProps {
  placement: Placement;
  onChange(placement: Placement): void;
  onTapMode(): void;
}

export function PlacementControls({ placement, onChange, onTapMode }: PlacementControlsProps) {
  const { t } = useTranslation();
  const selectedCorner = placement.mode === 'corner' ? placement.corner : undefined;

  function placeInCorner(page: PageSelector, corner: Corner = 'BR') {
    onChange({ ...SIGNATURE_BOX_SIZE, mode: 'corner', page, corner });
  }

  return (
    <View className="gap-2">
      <ChoiceGroup
        label={t('placement.pageGroup')}
        choices={PAGE_CHOICES.map((value) => ({ value, label: t(`placement.${value}`) }))}
        selectedValue={getPageChoice(placement)}
        onSelect={(choice) =>
          choice === 'tap' ? onTapMode() : placeInCorner(choice, selectedCorner)
        }
      />
      <ChoiceGroup
        label={t('placement.cornerGroup')}
        choices={CORNERS.map((corner) => ({
          value: corner,
          label: t(`placement.corners.${corner}`),
          renderIcon: (tone) => <CornerIcon corner={corner} tone={tone} />,
        }))}
        selectedValue={selectedCorner}
        onSelect={(corner) => placeInCorner(placement.page, corner)}
      />
    </View>
  );
}

function CornerIcon({ corner, tone }: { corner: Corner; tone: Tone }) {
  return (
    <Svg width={20} height={24} viewBox="0 0 20 24">
      <Rect
        x={1}
        y={1}
        width={18}
        height={22}
        rx={4}
        fill="none"
        stroke={COLORS[tone]}
        strokeWidth={1.5}
      />
      <Rect
        x={corner.endsWith('L') ? 4 : 9}
        y={corner.startsWith('T') ? 4 : 15}
        width={7}
        height={5}
        rx={1}
        fill={COLORS[tone]}
      />
    </Svg>
  );
}
