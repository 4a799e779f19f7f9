import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { BlurView } from 'expo-blur';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, FADE_DURATION_MS } from '@/constants/theme';
import { useBackButton } from '@/hooks/useBackButton';

import { useBottomPadding } from './Screen';
import { Text } from './Text';

interface SheetHostProps {
  /** The open sheet, or a falsy value. */
  sheet: ReactNode;
  children: ReactNode;
}

/** Draws a sheet over a screen, and hides that screen from screen readers meanwhile. */
export function SheetHost({ sheet, children }: SheetHostProps) {
  return (
    <View className="flex-1 overflow-hidden">
      <View aria-hidden={Boolean(sheet)} collapsable={false} className="flex-1">
        {children}
      </View>
      {sheet}
    </View>
  );
}

function Handle() {
  return (
    <View className="items-center pb-3 pt-3">
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}

interface SheetProps {
  /** Called by Android's back button, and by a swipe or backdrop press if `isDismissible`. */
  onClose(): void;
  isDismissible?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({ onClose, isDismissible = true, children }: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  useBackButton(onClose);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessible={isDismissible}
        accessibilityRole={isDismissible ? 'button' : 'none'}
        accessibilityLabel={isDismissible ? t('common.close') : ''}
        accessibilityHint=""
        style={[props.style, { backgroundColor: COLORS.backdrop }]}
      >
        <BlurView intensity={20} tint="dark" style={StyleSheet.absoluteFill} />
      </BottomSheetBackdrop>
    ),
    [isDismissible, t],
  );

  return (
    <Animated.View exiting={FadeOut.duration(FADE_DURATION_MS)} style={StyleSheet.absoluteFill}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backdropComponent={renderBackdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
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

/** Replaces the library's background, which carries an untranslated accessibility label. */
function Background() {
  return <View className="absolute inset-0 rounded-t-sheet bg-background" />;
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
