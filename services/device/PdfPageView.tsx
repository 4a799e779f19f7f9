import { useState } from 'react';
import { Platform, View } from 'react-native';
import Pdf from 'react-native-pdf';

import type { PdfPageViewProps } from '@/services/interfaces';

const FILL_PARENT = { flex: 1 };
/** On iOS, a second layout refits the page only if `fitPolicy` differs from its default. */
const FIT_WIDTH = 0;

/** The library decodes the URI in JavaScript, and its iOS view decodes the result again. */
function toSourceUri(uri: string): string {
  return Platform.OS === 'ios' ? uri.replaceAll('%25', '%2525') : uri;
}

function NativePage(props: PdfPageViewProps & { onReload(): void }) {
  const { uri, pageNumber, width, height, onLoad, onError, onReload } = props;
  const [isLoaded, setIsLoaded] = useState(false);

  function handleLoadComplete() {
    if (isLoaded) {
      onReload();
    } else {
      setIsLoaded(true);
      onLoad();
    }
  }

  // iOS computes the scale from page 1 while it loads, and from the shown page at each later
  // layout. Growing by one point after the load fits a page of another size.
  const layoutHeight = Platform.OS === 'ios' && !isLoaded ? height - 1 : height;

  return (
    <View style={{ width, height: layoutHeight }}>
      <Pdf
        source={{ uri: toSourceUri(uri) }}
        page={pageNumber}
        singlePage
        fitPolicy={FIT_WIDTH}
        spacing={0}
        enableAnnotationRendering
        style={FILL_PARENT}
        renderActivityIndicator={() => <View />}
        onLoadComplete={handleLoadComplete}
        onError={() => onError()}
      />
    </View>
  );
}

/**
 * With `singlePage`, the Android view resets its page to 1 after a load, and shows that page when
 * it loads again (on a prop change, or when its screen returns). So each load gets a new view.
 */
export function PdfPageView(props: PdfPageViewProps) {
  const { uri, pageNumber, width, height } = props;
  const [reloadCount, setReloadCount] = useState(0);

  return (
    <View style={{ width, height, pointerEvents: 'none' }}>
      <NativePage
        key={`${reloadCount} ${pageNumber} ${uri}`}
        {...props}
        onReload={() => setReloadCount((count) => count + 1)}
      />
    </View>
  );
}
