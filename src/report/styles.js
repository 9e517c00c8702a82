import {colors, reportColors} from '../theme';
import {CHIP_SIZE} from './blocks/details';
import fontData from './fontData.json';
import {
  FOOTER_HEIGHT,
  PAGE_BOTTOM_CLEARANCE,
  PAGE_MARGIN,
  PAPER_SIZES,
} from './geometry';
import {TEXT_STYLES, WORD_SPACING} from './typography';

/** In CSS pixels, around and between the pages on a screen. */
export const SCREEN_GUTTER = 32;

const {text, muted, accent, tint, mat, rule, paper: white} = reportColors;

/** Nothing waits for the font, and without `swap` text is invisible while it loads. */
const FONT_RULES = Object.values(fontData.faces).map(
  ({weight, base64}) =>
    `@font-face{font-family:Report;font-display:swap;font-weight:${weight};src:url(data:font/ttf;base64,${base64})}`,
);

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([name, {face, size, lineHeight}]) =>
    `.${name}{font-weight:${fontData.faces[face].weight};font-size:${size}pt;line-height:${lineHeight}pt}`,
);

const CHIP_RULES = Object.entries(reportColors.issueTypes).map(
  ([type, {color, background}]) =>
    `.chip.${type}{color:${color};background:${background}}`,
);

const ELEMENT_RULES = `
*{box-sizing:border-box;margin:0}
html{-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:none;text-size-adjust:none}
body{color:${text};font-family:Report,Helvetica,Arial,sans-serif;font-variant-ligatures:no-common-ligatures no-contextual;text-rendering:geometricPrecision}
p{white-space:pre-line;overflow-wrap:break-word;word-spacing:${WORD_SPACING}em}
img{display:block}
.muted{color:${muted}}
.accent{color:${accent}}
.end{text-align:right}
.row{display:flex;justify-content:space-between;align-items:flex-start}
.row>*{flex:none}
.middle{align-items:center}
.brand>img{margin-right:12pt}
.eyebrow{color:${accent};font-size:10pt;font-weight:700;line-height:15pt;letter-spacing:.08em}
.ruled{padding-bottom:6pt;border-bottom:1.5pt solid ${accent}}
.frame{position:relative;display:flex;align-items:center;justify-content:center;overflow:hidden;border-radius:8pt;background:${mat}}
.frame img{position:absolute}
.pair{margin:0 auto}
.half-page{display:flex;justify-content:center}
.pill,.chip{display:block;border-radius:10pt;font-weight:700;line-height:${CHIP_SIZE.height}pt;white-space:nowrap}
.pill{position:absolute;padding:0 9pt;border:.75pt solid ${white};line-height:18pt;color:${white};font-size:9.5pt;letter-spacing:.05em}
.pill.before{background:${text}}
.pill.after{background:${accent}}
.chip{width:${CHIP_SIZE.width}pt;font-size:9.5pt;text-align:center;word-spacing:${WORD_SPACING}em}
.checkbox{width:12pt;height:12pt;margin:2.25pt 8pt 0 0}
.ticked{fill:${accent}}
.tick{fill:none;stroke:${white};stroke-width:1.9;stroke-linecap:round;stroke-linejoin:round}
.unticked{fill:none;stroke:${muted};stroke-width:1.4}
.card{position:relative;border-radius:8pt}
.tinted{background:${tint}}
.outlined::before{content:"";position:absolute;top:0;right:0;bottom:0;left:0;border:.75pt solid ${rule};border-radius:8pt}
.totals{display:flex}
.totals>div{flex:auto;padding:0 18pt;white-space:nowrap}
.totals>div+div{border-left:.75pt solid ${rule}}
.contents-entry{padding:3.75pt 0 3pt;border-bottom:.75pt solid ${rule}}
footer{position:absolute;right:${PAGE_MARGIN}pt;bottom:0;left:${PAGE_MARGIN}pt;height:${FOOTER_HEIGHT}pt;padding-top:8pt;border-top:.75pt solid ${rule}}`;

/**
 * The body has the paper's width, so WebKit, which prints more points per
 * pixel than Chromium, shrinks it to the same size.
 */
function getPageRules({width, height}) {
  return `
@page{margin:0}
body{width:${width}pt}
.page{position:relative;height:${height - PAGE_BOTTOM_CLEARANCE}pt;padding:${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0;overflow:hidden;background:${white}}
.page+.page{page-break-before:always;break-before:page}`;
}

/** Shows the pages as sheets of paper on the app's background. */
const PREVIEW_RULES = `
html{background:${colors.background}}
body{margin:0 auto}
.page{margin-bottom:calc(${PAGE_BOTTOM_CLEARANCE}pt + ${SCREEN_GUTTER}px);border-radius:8pt;box-shadow:0 ${PAGE_BOTTOM_CLEARANCE}pt ${white}}`;

export function getStyleSheet({paper, isPreview}) {
  return [
    ...FONT_RULES,
    ELEMENT_RULES,
    ...TEXT_RULES,
    ...CHIP_RULES,
    getPageRules(PAPER_SIZES[paper]),
    isPreview ? PREVIEW_RULES : '',
  ].join('\n');
}
