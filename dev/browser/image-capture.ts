import type { ImageCapture } from '@/services/interfaces/display';

import { registerDownload } from './files';

const FONT_URL_PATTERN = /url\("(.+?)"\)/;

async function fetchDataUri(url: string): Promise<string> {
  const blob = await (await fetch(url)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** An SVG image cannot load resources, so a font rule gets its file inline. */
async function serializeRule(rule: CSSRule): Promise<string> {
  const url = rule instanceof CSSFontFaceRule && FONT_URL_PATTERN.exec(rule.cssText)?.[1];
  return url ? rule.cssText.replace(url, await fetchDataUri(url)) : rule.cssText;
}

/** The browser draws the element itself, inside an SVG, so the image matches the screen. */
async function renderElement(element: HTMLElement): Promise<HTMLImageElement> {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  const style = document.createElement('style');
  style.textContent = (await Promise.all(rules.map(serializeRule))).join('\n');

  const markup = [style, element].map((node) => new XMLSerializer().serializeToString(node));
  const size = `width="${element.offsetWidth}" height="${element.offsetHeight}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><foreignObject ${size}>${markup.join('')}</foreignObject></svg>`;
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return image;
}

export const browserImageCapture: ImageCapture = {
  captureView: async (view, { widthPx, heightPx }) => {
    // In react-native-web, the ref of a View is its DOM element.
    const image = await renderElement(view as unknown as HTMLElement);
    const canvas = new OffscreenCanvas(widthPx, heightPx);
    canvas.getContext('2d')?.drawImage(image, 0, 0, widthPx, heightPx);
    return registerDownload('switchback.png', await canvas.convertToBlob());
  },
};
