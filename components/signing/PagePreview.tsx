import FileX from 'lucide-react-native/icons/file-x';
import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, ScrollView, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Spinner } from '@/components/common/Spinner';
import { resolveSignatureBox } from '@/core/pdf/placement';
import type { Placement, Rectangle, Size } from '@/core/pdf/types';
import type { AsyncValue } from '@/hooks/useAsyncValue';
import { useServices } from '@/providers/ServicesProvider';

const MAX_BOX_ICON_SIZE = 20;
const ENLARGEMENT_FACTOR = 2.2;

interface PageProps {
  uri: string;
  pageNumber: number;
  /** Undefined if the box is on another page. */
  placement?: Placement;
  /** Receives a point in display space. */
  onTap?(x: number, y: number): void;
}

interface PagePreviewProps extends PageProps {
  layout: AsyncValue<Size>;
  /** Shows the page at a readable size, in a view that scrolls both ways. */
  isEnlarged: boolean;
}

/** One page, as large as the free space allows, under the signature box. */
export function PagePreview({ layout, isEnlarged, ...page }: PagePreviewProps) {
  const { t } = useTranslation();
  const [containerSize, setContainerSize] = useState<Size>();
  const [renderState, setRenderState] = useState<'loading' | 'ready' | 'failed'>('loading');

  function renderPage() {
    const pageSize = layout.value;
    if (!containerSize || !pageSize) return null;
    const fitScale = Math.min(
      containerSize.width / pageSize.width,
      containerSize.height / pageSize.height,
    );
    const scaledPage = (
      <ScaledPage
        {...page}
        pageSize={pageSize}
        scale={isEnlarged ? fitScale * ENLARGEMENT_FACTOR : fitScale}
        onLoad={() => setRenderState('ready')}
        onError={() => setRenderState('failed')}
      />
    );
    if (!isEnlarged) return scaledPage;
    return (
      <ScrollView nestedScrollEnabled style={containerSize}>
        <ScrollView horizontal>{scaledPage}</ScrollView>
      </ScrollView>
    );
  }

  const hasFailed = layout.status === 'failed' || renderState === 'failed';
  return (
    <View
      className="min-h-[150px] grow"
      onLayout={({ nativeEvent }) =>
        setContainerSize({ width: nativeEvent.layout.width, height: nativeEvent.layout.height })
      }
    >
      <View className="absolute inset-0 items-center justify-center">
        {hasFailed ? (
          <EmptyState
            icon={FileX}
            title={t('placement.previewFailed')}
            message={t('placement.previewFailedMessage')}
          />
        ) : (
          renderPage()
        )}
        {!hasFailed && renderState === 'loading' && (
          <View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            pointerEvents="none"
            className="absolute rounded-full bg-chip p-3"
          >
            <Spinner />
          </View>
        )}
      </View>
    </View>
  );
}

interface ScaledPageProps extends PageProps {
  pageSize: Size;
  /** View units per PDF point. */
  scale: number;
  onLoad(): void;
  onError(): void;
}

function ScaledPage({ pageSize, scale, placement, onTap, ...viewProps }: ScaledPageProps) {
  const { t } = useTranslation();
  const { PdfPageView } = useServices();
  const viewSize = { width: pageSize.width * scale, height: pageSize.height * scale };

  // Views count y from the top, and display space from the bottom.
  function handleRelease({ nativeEvent }: GestureResponderEvent) {
    onTap?.(nativeEvent.locationX / scale, pageSize.height - nativeEvent.locationY / scale);
  }

  return (
    <View className="overflow-hidden rounded-md bg-paper" style={viewSize}>
      <View aria-hidden className="absolute inset-0">
        <PdfPageView {...viewProps} {...viewSize} />
      </View>
      {placement && <SignatureBox box={resolveSignatureBox(placement, pageSize)} scale={scale} />}
      <View
        accessible
        role="img"
        aria-label={t('placement.preview', { pageNumber: viewProps.pageNumber })}
        className="absolute inset-0"
        onStartShouldSetResponder={() => onTap !== undefined}
        onResponderRelease={handleRelease}
      />
    </View>
  );
}

function SignatureBox({ box, scale }: { box: Rectangle; scale: number }) {
  const { t } = useTranslation();
  const height = box.height * scale;

  return (
    <View
      role="img"
      aria-label={t('placement.box')}
      className="absolute items-center justify-center rounded-[3px] border border-on-accent bg-accent"
      style={{ left: box.x * scale, bottom: box.y * scale, width: box.width * scale, height }}
    >
      <Icon icon={Signature} color="on-accent" size={Math.min(height * 0.7, MAX_BOX_ICON_SIZE)} />
    </View>
  );
}
