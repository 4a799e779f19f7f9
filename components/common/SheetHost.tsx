import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface SheetHostProps {
  /** The open sheet, or a falsy value. */
  sheet: ReactNode;
  /** Whether the iOS back swipe may close the route while no sheet is open. */
  isBackSwipeEnabled?: boolean;
  children: ReactNode;
}

/** Draws a sheet over a screen, which meanwhile takes no touch, back swipe or screen reader focus. */
export function SheetHost({ sheet, isBackSwipeEnabled = true, children }: SheetHostProps) {
  const hasSheet = Boolean(sheet);

  return (
    <View className="flex-1 overflow-hidden">
      <Stack.Screen options={{ gestureEnabled: isBackSwipeEnabled && !hasSheet }} />
      <View
        aria-hidden={hasSheet}
        collapsable={false}
        pointerEvents={hasSheet ? 'none' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
      {sheet}
    </View>
  );
}
