import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { darkColors, lightColors, type Colors } from '../../../mobile/src/theme/colors';

const textFontUrls = import.meta.glob<string>('../../../mobile/assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Registers each font under the name of its file, as Android does. */
export async function loadFonts() {
  const fontUrls = { ...textFontUrls, '/MaterialDesignIcons.ttf': iconFontUrl };
  await Promise.all(
    Object.entries(fontUrls).map(async ([path, url]) => {
      const family = path.slice(path.lastIndexOf('/') + 1, -'.ttf'.length);
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}

/** Exposes the app's palette to the preview's style sheets, as `--primary` and so on. */
export function installTheme() {
  for (const name of Object.keys(lightColors) as (keyof Colors)[]) {
    const color = `light-dark(${lightColors[name]}, ${darkColors[name]})`;
    document.documentElement.style.setProperty(`--${name}`, color);
  }
}
