import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticEffect, Haptics } from '@/services/interfaces';

import { ignoreRejection } from './promises';

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Light),
  cardContact: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  play: (effect) => void ignoreRejection(EFFECT_PLAYERS[effect]()),
};
