import { DarkTheme, type ErrorBoundaryProps, Stack, ThemeProvider } from 'expo-router';

import { UnexpectedErrorScreen } from '@/components/common/UnexpectedErrorScreen';
import { COLORS } from '@/constants/theme';
import { useIncomingFiles } from '@/hooks/useIncomingFiles';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.background } };

export const unstable_settings = { anchor: 'index' };

export function ErrorBoundary({ retry }: ErrorBoundaryProps) {
  return <UnexpectedErrorScreen onRetry={() => void retry()} />;
}

export default function RootLayout() {
  useIncomingFiles();

  return (
    <ThemeProvider value={THEME}>
      <Stack screenOptions={{ headerShown: false }} />
    </ThemeProvider>
  );
}
