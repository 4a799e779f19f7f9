import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, FADE_DURATION_MS } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';
import { useBottomPadding } from '@/hooks/useBottomPadding';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SheetProps {
  /** Called by the system's back actions, and by a swipe or backdrop press if `isDismissible`. */
  onClose(): void;
  isDismissible?: boolean;
  /**
   * Skips the fade-out, whose native views would outlive the screenshot block. Also limits dragging
   * to the handle, because a drag cancels a key press and would drop a digit.
   */
  hasSecret?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted in a SheetHost. */
export function Sheet({ onClose, isDismissible = true, hasSecret = false, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  useBackButton(onClose);

  return (
    <Animated.View
      exiting={hasSecret ? undefined : FadeOut.duration(FADE_DURATION_MS)}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onClose}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backdropComponent={isDismissible ? DismissingBackdrop : Backdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableContentPanningGesture={isDismissible && !hasSecret}
        enableOverDrag={false}
        enablePanDownToClose={isDismissible}
        keyboardBlurBehavior="restore"
        onClose={onClose}
        topInset={insets.top}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View className="gap-3 px-6" style={{ paddingBottom: bottomPadding }}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

function Backdrop({ children, ...props }: BottomSheetBackdropProps & { children?: ReactNode }) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      style={[props.style, { backgroundColor: COLORS.backdrop }]}
    >
      <BlurView intensity={20} tint="dark" style={StyleSheet.absoluteFill} />
      {children}
    </BottomSheetBackdrop>
  );
}

/**
 * The library's `pressBehavior` has no screen reader action. Without one, a screen reader taps
 * the centre of the backdrop, where the sheet's own controls are.
 */
function DismissingBackdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const sheet = useBottomSheet();
  const closeSheet = () => sheet.close();

  return (
    <Backdrop {...props}>
      <Touchable
        aria-label={t('common.close')}
        className="absolute inset-0"
        onPress={closeSheet}
        onAccessibilityTap={closeSheet}
      />
    </Backdrop>
  );
}

/** Replaces the library's background, which carries an untranslated accessibility label. */
function SheetBackground() {
  return <View className="absolute inset-0 rounded-t-sheet bg-background" />;
}

function SheetHandle() {
  return (
    <View className="items-center py-3">
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}

export function SheetTitle({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <View className="gap-1">
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text variant="subtitle" tone="muted" className="text-center">
        {subtitle}
      </Text>
    </View>
  );
}
