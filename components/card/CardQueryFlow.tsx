import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { CardIllustration } from '@/components/common/CardIllustration';
import { FailureScreen } from '@/components/common/FailureScreen';
import { Glow } from '@/components/common/Glow';
import { Header, PageTitle } from '@/components/common/Header';
import { Screen } from '@/components/common/Screen';
import { SheetHost } from '@/components/common/SheetHost';
import { useOnBackground } from '@/hooks/useAppStateChange';
import { useCardOperation } from '@/hooks/useCardOperation';
import { throwIfCancelled } from '@/services/card/cancellableTransport';
import type { CardStep, TapOptions } from '@/services/card/types';

import { TapSheet } from './TapSheet';

const QUERY_STEPS: CardStep[] = ['connecting', 'secureChannel', 'reading'];

interface CardQueryFlowProps<Result> {
  name: 'read' | 'status';
  query(options: TapOptions): Promise<Result>;
  renderResult(result: Result): ReactNode;
}

/** A card service that needs no secret. It starts at once, and drops its result in the background. */
export function CardQueryFlow<Result>({ name, query, renderResult }: CardQueryFlowProps<Result>) {
  const { t } = useTranslation();
  const { state, progress, startOperation, cancelTap, clearOutcome } = useCardOperation<Result>();

  function startQuery() {
    startOperation(async (options) => {
      const result = await query(options);
      // The last response may arrive after the cancellation that the background causes.
      throwIfCancelled(options.signal);
      return result;
    });
  }

  const startOnMount = useEffectEvent(startQuery);
  useEffect(() => startOnMount(), []);

  useOnBackground(() => {
    cancelTap();
    if (state.status === 'succeeded') clearOutcome();
  });

  const title = t(`card.${name}.title`);
  return (
    <SheetHost
      sheet={progress && <TapSheet steps={QUERY_STEPS} progress={progress} onCancel={cancelTap} />}
    >
      {state.status === 'succeeded' && renderResult(state.result)}
      {state.status === 'failed' && (
        <FailureScreen error={state.error} onRetry={startQuery} onDismiss={clearOutcome} />
      )}
      {state.status === 'idle' && (
        <Screen
          hasGradient
          header={<Header />}
          footer={<Button label={title} onPress={startQuery} />}
        >
          <PageTitle title={title} subtitle={t(`card.${name}.intro`)} />
          <View className="grow items-center justify-center py-8">
            <Glow size={280} opacity={0.22} />
            <CardIllustration width={200} tiltDegrees={-6} />
          </View>
        </Screen>
      )}
    </SheetHost>
  );
}
