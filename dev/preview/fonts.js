const toFontFamily = fileName => fileName.replace(/\.ttf$/, '');

/** Registers each font under its file's base name, as Android does. */
export async function loadFonts(fontFileNames) {
  const fontFaces = fontFileNames.map(
    name => new FontFace(toFontFamily(name), `url(/fonts/${name})`),
  );
  fontFaces.forEach(fontFace => document.fonts.add(fontFace));
  await Promise.all(fontFaces.map(fontFace => fontFace.load()));
}

async function fetchDataUrl(url) {
  const blob = await (await fetch(url)).blob();
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

/** An SVG image cannot load files, so it needs the fonts as data URLs. */
export async function getEmbeddedFontCss(fontFileNames) {
  const rules = fontFileNames.map(async name => {
    const dataUrl = await fetchDataUrl(`/fonts/${name}`);
    return `@font-face {font-family: '${toFontFamily(name)}'; src: url(${dataUrl})}`;
  });
  return (await Promise.all(rules)).join('\n');
}
