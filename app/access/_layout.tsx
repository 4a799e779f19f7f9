import { Stack } from 'expo-router';

/** A stack of its own, so that a save on any of its screens can close all of them. */
export default function AccessLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
