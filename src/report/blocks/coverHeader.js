import {t} from '../../languages/i18n';
import {formatDate} from '../../utils/dates';
import {fitInside, formatSize} from '../geometry';
import {markup} from '../markup';
import {wrapText} from '../measureText';
import {formatReportNumber} from '../message';
import {alignElements, EMPTY_ELEMENT, layOutText, stackElements} from './text';

const LOGO_BOX = {width: 120, height: 50};
const CONTACT_WIDTH = 180;
const COLUMN_GAP = 12;
const EYEBROW_HEIGHT = 15;
const FACT_WIDTH_FRACTIONS = {client: 0.33, property: 0.41, visit: 0.26};

function layOutLogo(logo) {
  const size = fitInside(logo, LOGO_BOX);
  return {
    ...size,
    html: markup`<img alt="${t('report.logo')}" style="${formatSize(size)}" src="${logo.source}">`,
  };
}

function createBrandBlock(
  {logoUri, companyName, contactLines},
  {area, images},
) {
  const logo = logoUri ? layOutLogo(images.get(logoUri)) : EMPTY_ELEMENT;
  const logoWidth = logoUri ? logo.width + COLUMN_GAP : 0;
  const name = layOutText(companyName, {
    style: 'heading',
    width: area.width - logoWidth - COLUMN_GAP - CONTACT_WIDTH,
  });
  const contacts = layOutText(contactLines.join('\n'), {
    style: 'detail',
    width: CONTACT_WIDTH,
    className: 'muted end',
  });
  const brand = alignElements([logo, name], 'middle brand');
  return {...alignElements([brand, contacts], 'middle'), gap: 0};
}

function createTitleBlock({title}, {area: {width}, reportNumber}) {
  const isLong = wrapText(title, {style: 'display', width}).length > 2;
  const number = formatReportNumber(reportNumber);
  const eyebrow = {
    height: EYEBROW_HEIGHT,
    html: markup`<p class="eyebrow">${t('report.eyebrow', {number})}</p>`,
  };
  const text = layOutText(title, {style: isLong ? 'title' : 'display', width});
  return {...stackElements([eyebrow, text], 2), gap: 30};
}

function createFactsBlock(content, {area}) {
  function layOutFact(name, value, detail) {
    const width = area.width * FACT_WIDTH_FRACTIONS[name] - COLUMN_GAP;
    const mutedOptions = {style: 'detail', width, className: 'muted'};
    return stackElements(
      [
        layOutText(t(`report.facts.${name}`), mutedOptions),
        layOutText(value, {style: 'strong', width}),
        layOutText(detail, mutedOptions),
      ],
      1,
    );
  }
  const facts = [
    layOutFact('client', content.clientName),
    layOutFact('property', content.propertyLabel, content.address),
    layOutFact('visit', formatDate(content.visitDate, 'long')),
  ];
  return {...alignElements(facts), gap: 14};
}

/** Returns the brand, title and facts; a business without a profile has no brand block. */
export function createCoverHeaderBlocks(content, context) {
  return [createBrandBlock, createTitleBlock, createFactsBlock]
    .map(createBlock => createBlock(content, context))
    .filter(block => block.height > 0);
}
