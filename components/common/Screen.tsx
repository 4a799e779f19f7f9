import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/theme';
import { useBottomPadding } from '@/hooks/useBottomPadding';
import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';

interface ScreenProps {
  header?: ReactNode;
  /** Buttons, pinned to the bottom and above the keyboard. */
  footer?: ReactNode;
  hasGradient?: boolean;
  isForm?: boolean;
  children: ReactNode;
}

/** The frame of a screen: safe areas, scrolling content and a footer. */
export function Screen({ header, footer, hasGradient, isForm, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const { scrollViewRef, contentRef, handleLayout } = useScrollToFocusedInput();
  const paddingClass = isForm ? 'px-6' : 'px-5';

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {hasGradient && (
        <LinearGradient
          colors={[COLORS.gradient, COLORS.background]}
          locations={[0, 0.5]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {/* Android draws edge to edge, so it needs the padding just as iOS does. */}
      <KeyboardAvoidingView behavior="padding" enabled={isForm === true} style={{ flex: 1 }}>
        {header}
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1 }}
          onLayout={isForm ? handleLayout : undefined}
        >
          <View
            ref={contentRef}
            className={`grow gap-3 ${paddingClass}`}
            style={{ paddingBottom: footer ? 8 : bottomPadding }}
          >
            {children}
          </View>
        </ScrollView>
        {footer && (
          <View className={`gap-2.5 pt-2 ${paddingClass}`} style={{ paddingBottom: bottomPadding }}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
