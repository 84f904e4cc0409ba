import type { ReactElement } from 'react';
import { Image, View, type ImageSize, type ImageStyle, type StyleProp } from 'react-native';
import { parse, SvgAst, type JsxAST } from 'react-native-svg';

// Hermes has this global, and React Native's types leave it out.
declare function atob(base64: string): string;

const SVG_PREFIX = 'data:image/svg+xml;base64,';

interface Drawing extends ImageSize {
  ast: JsxAST;
  viewBox: string;
}

/** Null for any other kind of image, and for an SVG that is broken or has no size. */
function readDrawing(dataUrl: string): Drawing | null {
  if (!dataUrl.startsWith(SVG_PREFIX)) {
    return null;
  }
  try {
    // The library's own SvgUri reads the bytes as Latin-1, which garbles Russian labels.
    const ast = parse(decodeURIComponent(escape(atob(dataUrl.slice(SVG_PREFIX.length)))));
    const root: Partial<Record<string, unknown>> = ast?.props ?? {};
    const size = [root.width, root.height].map(length => parseFloat(String(length)));
    const viewBox = String(root.viewBox ?? `0 0 ${size.join(' ')}`).trim();
    const [, , width = 0, height = 0] = viewBox.split(/[\s,]+/).map(Number);
    return ast && width > 0 && height > 0 ? { ast, viewBox, width, height } : null;
  } catch {
    return null;
  }
}

/** Rejects if the image cannot be drawn. */
export function measureImage(dataUrl: string): Promise<ImageSize> {
  return new Promise((resolve, reject) => {
    if (dataUrl.startsWith(SVG_PREFIX)) {
      const drawing = readDrawing(dataUrl);
      return drawing ? resolve(drawing) : reject(new Error('The SVG cannot be read'));
    }
    Image.getSize(dataUrl, (width, height) => resolve({ width, height }), reject);
  });
}

interface Props {
  dataUrl: string;
  label?: string;
  testID: string;
  style: StyleProp<ImageStyle>;
}

/** A bank may hold an SVG, which a phone's Image does not draw. */
export function BankImage({ dataUrl, label, ...rest }: Props): ReactElement {
  const drawing = readDrawing(dataUrl);
  const name = label && ({ accessible: true, 'aria-label': label } as const);
  if (!drawing) {
    return <Image {...rest} {...name} source={{ uri: dataUrl }} />;
  }
  const { ast, viewBox } = drawing;
  return (
    <View {...rest} {...name} role={name ? 'img' : undefined}>
      <SvgAst ast={ast} override={{ viewBox, width: '100%', height: '100%' }} />
    </View>
  );
}
