import { writeFileSync } from 'node:fs';

import { PNG } from 'pngjs';
import QRCode from 'qrcode';

import { formatLabelUrl } from '@/shared/validation/label';

const FRAME_SIZE = 480;
const QR_CODE_SIZE = 240;
const LUMA = { dark: 16, light: 235 };
const NEUTRAL_CHROMA = 128;

function createLumaPlane(isDark) {
  return new Uint8Array(FRAME_SIZE ** 2).map((_, index) =>
    isDark(index % FRAME_SIZE, Math.floor(index / FRAME_SIZE)) ? LUMA.dark : LUMA.light,
  );
}

function drawQrCode(text) {
  const { modules } = QRCode.create(text);
  const margin = (FRAME_SIZE - QR_CODE_SIZE) / 2;
  const toModuleIndex = (pixel) => Math.floor(((pixel - margin) / QR_CODE_SIZE) * modules.size);
  return createLumaPlane((x, y) => {
    const indexes = [y, x].map(toModuleIndex);
    return indexes.every((index) => index >= 0 && index < modules.size) && modules.get(...indexes);
  });
}

function drawPicture(pngBytes) {
  const { width, height, data } = PNG.sync.read(pngBytes);
  return createLumaPlane((x, y) => x < width && y < height && data[(y * width + x) * 4] < 128);
}

/** Chromium reads `videoFile` each time a page opens the camera, so set the picture before that. */
export function createFakeCamera(videoFile) {
  function writeVideo(lumaPlane) {
    const header = `YUV4MPEG2 W${FRAME_SIZE} H${FRAME_SIZE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`;
    const chromaPlanes = Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA);
    writeFileSync(videoFile, Buffer.concat([Buffer.from(header), lumaPlane, chromaPlanes]));
  }

  return {
    showNothing: () => writeVideo(createLumaPlane(() => false)),
    showQrCode: (text) => writeVideo(drawQrCode(text)),
    showPicture: (pngBytes) => writeVideo(drawPicture(pngBytes)),
    showLabel: (label) => writeVideo(drawQrCode(formatLabelUrl(label))),
  };
}

/** Runs in the page. The headless shell has no camera permission per browser context. */
export function denyCamera() {
  navigator.mediaDevices.getUserMedia = () =>
    Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
}
