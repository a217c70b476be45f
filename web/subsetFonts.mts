import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { runnerImport, type Plugin } from 'vite';

const STYLESHEET_ID = 'virtual:fonts.css';
const RESOLVED_STYLESHEET_ID = `\0${STYLESHEET_ID}`;
const TEXT_FONT_NAMES = ['Raleway-Bold', 'Roboto-Regular', 'Roboto-Medium', 'Roboto-Bold'];
const SUBSET_OPTIONS = { targetFormat: 'woff2', noHinting: true, keepFeatures: ['kern', 'lnum', 'tnum'] } as const;

const require = createRequire(import.meta.url);
const ICON_LIST_PATH = require.resolve('../app/config/icons.ts');
const ICON_FONT_PATH =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
const GLYPH_MAP_PATH =
  require.resolve('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');

const LATIN_1_CHARACTERS = String.fromCodePoint(...Array(0x100).keys());
const TEXT_CHARACTERS = `${LATIN_1_CHARACTERS}–—‘’“”•…€−\u202f`;

async function readGlyphMap(): Promise<Record<string, number>> {
  const glyphMap = JSON.parse(await readFile(GLYPH_MAP_PATH, 'utf8')) as Record<string, number>;
  const { module } = await runnerImport<{ ICON_NAMES: string[] }>(ICON_LIST_PATH);
  const iconNames = new Set(module.ICON_NAMES);
  return Object.fromEntries(Object.entries(glyphMap).filter(([name]) => iconNames.has(name)));
}

async function createFontFace(fontFamily: string, path: string | URL, characters: string): Promise<string> {
  const font = await subsetFont(await readFile(path), characters, SUBSET_OPTIONS);
  return `@font-face { font-family: '${fontFamily}'; src: url(data:font/woff2;base64,${font.toString('base64')}); }`;
}

async function createStylesheet(): Promise<string> {
  const iconCharacters = String.fromCodePoint(...Object.values(await readGlyphMap()));
  const fontFaces = await Promise.all([
    createFontFace('MaterialDesignIcons', ICON_FONT_PATH, iconCharacters),
    ...TEXT_FONT_NAMES.map((name) =>
      createFontFace(name, new URL(`../app/assets/fonts/${name}.ttf`, import.meta.url), TEXT_CHARACTERS),
    ),
  ]);
  return fontFaces.join('\n');
}

/**
 * Serves `virtual:fonts.css`, which embeds the text fonts reduced to Latin-1 and the icon font reduced to
 * `ICON_NAMES`, and reduces the icon glyph map to the same names.
 */
export function subsetFonts(): Plugin {
  return {
    name: 'subset-fonts',
    enforce: 'pre',
    resolveId: (id) => (id === STYLESHEET_ID ? RESOLVED_STYLESHEET_ID : null),
    async load(id) {
      if (id === RESOLVED_STYLESHEET_ID) {
        this.addWatchFile(ICON_LIST_PATH);
        return createStylesheet();
      }
      if (id === GLYPH_MAP_PATH) {
        return JSON.stringify(await readGlyphMap());
      }
      return null;
    },
  };
}
