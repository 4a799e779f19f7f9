import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { PdfPageView } from '@/services/device/PdfPageView';

// The library's own component runs; only its native view and its file helper are replaced.
jest.mock('react-native-pdf/fabric/RNPDFPdfNativeComponent', () => ({
  __esModule: true,
  default: 'NativePdfView',
}));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: async () => undefined },
}));

const mockNavigation = {
  addListener(eventName: string, listener: () => void) {
    const subscription = DeviceEventEmitter.addListener(eventName, listener);
    return () => subscription.remove();
  },
};
jest.mock('expo-router', () => ({ useNavigation: () => mockNavigation }));

const isIos = Platform.OS === 'ios';
const LOAD_MESSAGE = 'loadComplete|3|595|842|[]';

async function renderPage(uri = 'file:///cache/imported/a.pdf') {
  const props = {
    uri,
    pageNumber: 3,
    width: 300,
    height: 400,
    onLoad: jest.fn(),
    onError: jest.fn(),
  };
  render(<PdfPageView {...props} />);
  await act(async () => undefined);
  return props;
}

function getNativeView() {
  return screen.root.find((node) => String(node.type) === 'NativePdfView');
}

async function emitMessage(message: string) {
  await act(async () => getNativeView().props.onChange({ nativeEvent: { message } }));
}

/** The size of the view that the library's two full-size views sit in. */
function getLayoutStyle() {
  return screen.root.findAll((node) => node.props.style?.width === 300).at(-1)?.props.style;
}

beforeEach(() => {
  // The preset's mock ignores its argument; the real function returns an object source as it is.
  const { Image } = jest.requireActual<typeof import('react-native')>('react-native');
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation((source) => source as never);
});

it('shows one page with its annotations, which include signature boxes', async () => {
  await renderPage();
  expect(getNativeView().props).toMatchObject({
    page: 3,
    singlePage: true,
    spacing: 0,
    enableAnnotationRendering: true,
  });
});

it('lets every touch through', async () => {
  await renderPage();
  expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
});

it('opens a file with a percent sign in its name', async () => {
  await renderPage('file:///cache/100%25%20%C4%8D.pdf');
  const { path } = getNativeView().props;
  expect(isIos ? decodeURIComponent(path) : path).toBe('/cache/100% č.pdf');
});

it('reports a load', async () => {
  const { onLoad } = await renderPage();
  await emitMessage(LOAD_MESSAGE);
  expect(onLoad).toHaveBeenCalledWith();
});

it('reports an error', async () => {
  const { onError } = await renderPage();
  await emitMessage('error|Load pdf failed');
  expect(onError).toHaveBeenCalledWith();
});

it('lays the page out again after the load on iOS', async () => {
  await renderPage();
  expect(getLayoutStyle().height).toBe(isIos ? 399 : 400);
  await emitMessage(LOAD_MESSAGE);
  expect(getLayoutStyle().height).toBe(400);
});

it('keeps a new native view that reports two loads', async () => {
  await renderPage();
  const firstView = getNativeView();
  await emitMessage(LOAD_MESSAGE);
  await emitMessage(LOAD_MESSAGE);
  expect(getNativeView() === firstView).toBe(true);
});

it('replaces the native view when its screen returns on Android', async () => {
  await renderPage();
  const firstView = getNativeView();
  await act(async () => DeviceEventEmitter.emit('focus'));
  expect(getNativeView() === firstView).toBe(isIos);
});

it('replaces the native view for another page', async () => {
  const props = await renderPage();
  const firstView = getNativeView();
  screen.rerender(<PdfPageView {...props} pageNumber={2} />);
  await act(async () => undefined);
  expect(getNativeView() === firstView).toBe(false);
});
