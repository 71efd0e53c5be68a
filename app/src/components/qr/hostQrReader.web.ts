import { prepareZXingModule } from 'barcode-detector';
import readerUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// expo-camera would otherwise fetch its QR reader from a CDN.
prepareZXingModule({ overrides: { locateFile: () => readerUrl } });
