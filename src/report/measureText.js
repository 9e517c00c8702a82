// Nothing can be measured before printing, so these functions give upper
// bounds: the printed text takes at most as many lines as they return.
import fontData from './fontData.json';
import {TEXT_STYLES, WORD_SPACING} from './typography';

/** Covers kerning, and the differences between the phones' fallback fonts. */
const SAFETY_FACTOR = 1.03;

/** Widths in ems of characters that `fontData` lacks. The first match applies. */
const SCRIPT_WIDTHS = [
  // Long dashes, Arabic word ligatures and cuneiform.
  {pattern: /[\u2e3a\u2e3b\ufdfa-\ufdfd\u{12000}-\u{1254f}]/u, width: 12},
  // Arabic seen, sheen, sad and dad, whose final forms have a wide bowl.
  {pattern: /[\u0633-\u0636\u069a-\u069e]/, width: 1.4},
  {pattern: /[\u0590-\u05ff\u0e00-\u0e7f\u1e00-\u1eff]/, width: 1},
  {pattern: /[\u0600-\u06ff\u3000-\u9fff\uac00-\ud7af]/, width: 1.1},
];
/** Wider than an emoji. */
const DEFAULT_WIDTH = 1.4;

const CHARACTER_INDEXES = new Map(
  Array.from(fontData.characters, (character, index) => [character, index]),
);

function getEmWidth(character, face) {
  const index = CHARACTER_INDEXES.get(character);
  if (index === undefined) {
    const script = SCRIPT_WIDTHS.find(({pattern}) => pattern.test(character));
    return script?.width ?? DEFAULT_WIDTH;
  }
  const spacing = /\s/.test(character) ? WORD_SPACING : 0;
  return fontData.faces[face].widths[index] / 100 + spacing;
}

/** @param {keyof typeof TEXT_STYLES} style */
function measureWidth(text, style) {
  const {face, size} = TEXT_STYLES[style];
  let emWidth = 0;
  for (const character of text) {
    emWidth += getEmWidth(character, face);
  }
  return emWidth * size * SAFETY_FACTOR;
}

function wrapParagraph(paragraph, {style, width}) {
  const lines = [''];
  let lineWidth = 0;

  function appendText(text) {
    const textWidth = measureWidth(text, style);
    if (lineWidth > 0 && lineWidth + textWidth > width) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += text;
    lineWidth += textWidth;
  }

  for (const word of paragraph.split(' ')) {
    if (measureWidth(word, style) <= width) {
      appendText(word);
    } else {
      // As with `overflow-wrap`, the word starts a line and breaks anywhere.
      lineWidth = lineWidth > 0 ? Infinity : 0;
      Array.from(word).forEach(appendText);
    }
    lines[lines.length - 1] += ' ';
    lineWidth += measureWidth(' ', style);
  }
  lines[lines.length - 1] = lines[lines.length - 1].replace(/ $/, '\n');
  return lines;
}

/** Splits `text` into lines that keep their trailing space or line break, so that joining restores it. */
export function wrapText(text, {style, width}) {
  return text
    .split('\n')
    .flatMap(paragraph => wrapParagraph(paragraph, {style, width}));
}

/** Returns `text` on one paragraph, ending in an ellipsis where it would exceed `lineCount` lines. */
export function shortenText(text, {style, width, lineCount = 1}) {
  const paragraph = text.replace(/\n+/g, ' ');
  if (wrapText(paragraph, {style, width}).length <= lineCount) {
    return paragraph;
  }
  const lines = wrapText(paragraph, {
    style,
    width: width - measureWidth('…', style),
  });
  return `${lines.slice(0, lineCount).join('').trimEnd()}…`;
}
