import 'expo';
import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { prepareZXingModule } from 'barcode-detector/ponyfill';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import zxingUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// expo-camera's QR decoder would otherwise load its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => zxingUrl } });

// A phone passes a pinch to the app, where a browser would zoom the page.
document.documentElement.style.touchAction = 'pan-x pan-y';

// A phone keeps the layout of a covered screen. Under the browser stack's `display: none`,
// FlashList would measure each row as empty, and so render all of them.
document.head.appendChild(document.createElement('style')).textContent =
  '[aria-hidden=true][style*="display: none"] { display: flex !important; visibility: hidden }';

// Skia reads CanvasKit at import, so the app is imported only after it has loaded.
void LoadSkiaWeb({ locateFile: () => canvasKitUrl }).then(() => import('./main'));
