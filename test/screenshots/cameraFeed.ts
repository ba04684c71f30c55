import bwipjs from 'bwip-js/node';

import type { AppPage } from '../browser/AppPage';

const frameSize = { width: 585, height: 1266 };

interface Label {
  title: string;
  code: string;
  /** A box's label on cardboard, or a VIN label on a door jamb. */
  surface?: 'box' | 'door';
  /** Too blurred to decode, so the scanner keeps waiting. */
  isOutOfFocus?: boolean;
}

function drawLabel({ title, code, surface = 'box', isOutOfFocus }: Label) {
  const barcode = bwipjs
    .toSVG({ bcid: 'code128', text: code })
    .replace(
      '<svg',
      '<svg x="122" y="440" width="340" height="92" preserveAspectRatio="none"',
    );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${frameSize.width}" height="${frameSize.height}">
    <radialGradient id="light"  r="0.7">
      <stop stop-color="${surface === 'box' ? '#8a6f4d' : '#56606e'}"/>
      <stop offset="1" stop-color="#17140f"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#light)"/>
    <g transform="translate(0 157) rotate(-2 292 476)" font-family="sans-serif" text-anchor="middle"
      style="filter: blur(${isOutOfFocus ? 4 : 0}px)">
      <rect x="88" y="376" width="408" height="200" rx="8" fill="#f1ede3"/>
      <text x="292" y="420" font-size="28" font-weight="bold">${title}</text>
      ${barcode}
      <text x="292" y="560" font-size="20" letter-spacing="2">${code}</text>
    </g>
  </svg>`;
}

/** Holds `label` in front of the page's camera, which the app may open later. */
export async function showLabel(app: AppPage, label: Label) {
  await app.page.evaluate(
    async ({ svg, width, height }) => {
      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
      await image.decode();
      const canvas =
        document.head.querySelector('canvas') ??
        document.head.appendChild(
          Object.assign(document.createElement('canvas'), { width, height }),
        );
      const context = canvas.getContext('2d')!;
      context.drawImage(image, 0, 0);
      navigator.mediaDevices.getUserMedia = async () => {
        const stream = canvas.captureStream();
        // expo-camera mirrors a camera that does not report facing away.
        stream.getVideoTracks()[0]!.getSettings = () => ({
          width,
          height,
          facingMode: 'environment',
        });
        // A canvas emits a frame only when it is drawn on.
        setTimeout(() => context.drawImage(canvas, 0, 0));
        return stream;
      };
    },
    { svg: drawLabel(label), ...frameSize },
  );
}
