import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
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

function NativePage({ uri, pageNumber, width, height, onLoad, onError }: PdfPageViewProps) {
  const [isLoaded, setIsLoaded] = useState(false);

  // A new Android view may report two loads: one from its attachment and one from its props.
  function handleLoadComplete() {
    setIsLoaded(true);
    onLoad();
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
 * it loads again: on a prop change, or when its screen returns. So both get a new view.
 */
export function PdfPageView(props: PdfPageViewProps) {
  const { uri, pageNumber, width, height } = props;
  const navigation = useNavigation();
  const [focusCount, setFocusCount] = useState(0);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    return navigation.addListener('focus', () => setFocusCount((count) => count + 1));
  }, [navigation]);

  return (
    <View style={{ width, height, pointerEvents: 'none' }}>
      <NativePage key={`${focusCount} ${pageNumber} ${uri}`} {...props} />
    </View>
  );
}
