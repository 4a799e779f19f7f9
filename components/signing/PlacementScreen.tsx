import FileText from 'lucide-react-native/icons/file-text';
import Signature from 'lucide-react-native/icons/signature';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Header } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Note } from '@/components/common/Note';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { resolvePageNumber, SIGNATURE_BOX_SIZE } from '@/core/pdf/placement';
import type { Placement } from '@/core/pdf/types';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useOverlappedFile } from '@/hooks/useOverlappedFile';
import { useServices } from '@/providers/ServicesProvider';
import type { InspectedFile } from '@/services/signing/types';

import { PagePreview } from './PagePreview';
import { Pager } from './Pager';
import { PlacementControls } from './PlacementControls';

interface PlacementScreenProps {
  files: InspectedFile[];
  firstFile: InspectedFile;
  placement: Placement;
  onChange(placement: Placement): void;
  /** Set if there is a step to go back to inside the flow. */
  onBack?(): void;
  onContinue(): void;
}

export function PlacementScreen(props: PlacementScreenProps) {
  const { files, firstFile, placement, onChange, onBack, onContinue } = props;
  const { t } = useTranslation();
  const { signing } = useServices();
  const [fileIndex, setFileIndex] = useState(0);
  const [browsedPageNumber, setBrowsedPageNumber] = useState<number>();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const isCompact = useIsCompact();
  const overlappedFile = useOverlappedFile(files, placement);
  useBackButton(isEnlarged ? () => setIsEnlarged(false) : onBack);

  const file = files[fileIndex] ?? firstFile;
  const boxPageNumber = resolvePageNumber(placement.page, file.pageCount);
  const pageNumber = browsedPageNumber ?? boxPageNumber;
  const layout = useAsyncValue(
    useCallback(() => signing.readPageLayout(file, pageNumber), [file, pageNumber, signing]),
  );

  function showFile(fileNumber: number) {
    setFileIndex(fileNumber - 1);
    setBrowsedPageNumber(undefined);
  }

  function changePlacement(nextPlacement: Placement) {
    setBrowsedPageNumber(undefined);
    onChange(nextPlacement);
  }

  function placeAtPoint(x: number, y: number) {
    changePlacement({ ...SIGNATURE_BOX_SIZE, mode: 'tap', page: pageNumber, x, y });
  }

  function placeAtCentre() {
    if (layout.value) placeAtPoint(layout.value.width / 2, layout.value.height / 2);
  }

  function getHint() {
    if (pageNumber !== boxPageNumber)
      return t('placement.boxOnPage', { pageNumber: boxPageNumber });
    return placement.mode === 'tap' && !isEnlarged ? t('placement.tapHint') : undefined;
  }

  const hint = getHint();
  const preview = (
    <PagePreview
      key={`${file.uri}#${pageNumber}`}
      uri={file.uri}
      pageNumber={pageNumber}
      layout={layout}
      placement={pageNumber === boxPageNumber ? placement : undefined}
      isEnlarged={isEnlarged}
      onTap={placement.mode === 'tap' && !isEnlarged ? placeAtPoint : undefined}
    />
  );
  const pagePager = (
    <Pager
      unit="Page"
      itemNumber={pageNumber}
      itemCount={file.pageCount}
      onChange={setBrowsedPageNumber}
    >
      <Text variant="subtitle" tone="muted" className="text-center">
        {t('placement.pageOfCount', { pageNumber, pageCount: file.pageCount })}
      </Text>
      {hint && (
        <Text variant="caption" tone="accent" className="text-center">
          {hint}
        </Text>
      )}
    </Pager>
  );
  if (isEnlarged) {
    return (
      <Screen
        header={<Header title={t('placement.previewTitle')} onBack={() => setIsEnlarged(false)} />}
        footer={pagePager}
      >
        {preview}
      </Screen>
    );
  }

  const enlargeButton = (
    <IconButton icon={ZoomIn} label={t('placement.enlarge')} onPress={() => setIsEnlarged(true)} />
  );
  const fileBadge = <Badge isSingleLine icon={FileText} label={file.fileName} />;
  return (
    <Screen
      isForm
      header={<Header title={t('placement.title')} action={enlargeButton} onBack={onBack} />}
      footer={<Button label={t('common.continue')} onPress={onContinue} />}
    >
      {files.length > 1 ? (
        <Pager
          unit="Document"
          itemNumber={fileIndex + 1}
          itemCount={files.length}
          onChange={showFile}
        >
          {fileBadge}
        </Pager>
      ) : (
        // On a short screen, the note about existing signatures takes the badge's space.
        !(isCompact && file.signatureCount > 0) && fileBadge
      )}
      {overlappedFile ? (
        <Note isWarning message={t('placement.overlap', { fileName: overlappedFile.fileName })} />
      ) : (
        file.signatureCount > 0 && (
          <Note
            icon={Signature}
            message={t('placement.existingSignatures', { count: file.signatureCount })}
          />
        )
      )}
      <View className="grow">
        {preview}
        {pagePager}
        <PlacementControls
          placement={placement}
          onChange={changePlacement}
          onTapMode={placeAtCentre}
        />
      </View>
    </Screen>
  );
}
