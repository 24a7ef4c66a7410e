import { SaxesParser } from 'saxes';

/**
 * A numbered section of an entry, as marked text: LSJ's italics, which are its translations, are
 * enclosed in ‹ and ›, and each citation is reduced to §. No italic run contains a delimiter.
 */
export interface LsjSection {
  /** 1 for A and for an unnumbered first section, 2 for I, 3 for 1, 4 for a. */
  depth: number;
  number: string;
  markedText: string;
}

export interface LsjEntry {
  /** The marked text between the headword and the first section: gender, forms and references. */
  preamble: string;
  sections: LsjSection[];
}

/** Citations are most of the markup, so they are replaced before the XML is parsed. */
const CITATION_PATTERN = /<(bibl|author|title|date|placeName)\b[^>]*(?<!\/)>.*?<\/\1>/gs;
const ITALIC_ELEMENT_PATTERN = /<i>.*?<\/i>/gs;
const FOREIGN_TAG_PATTERN = /<\/?foreign[^>]*>/g;
const ITALIC_RUN_PATTERN = /[^\s,;:—()[\]](?:[^,;:—()[\]]*[^\s,;:—()[\]])?/g;
/** Greek question marks and colons inside a Greek phrase, which must not end a clause. */
const INNER_DELIMITER_PATTERN = /[;:—](?=.*\p{L})/gu;
const INNERMOST_BRACKETS_PATTERN = /\([^()]*\)|\[[^[\]§]*\]/g;
/** A number within a translation that is set in roman type, or split at its thousands separator. */
const ROMAN_NUMBER_PATTERN = /›( \d+ |(?<=\d›),(?=‹\d{3}))‹/g;
/** A section that describes a thing without translating it, as in "a corn-measure, §". */
const DESCRIPTION_PATTERN = /^(?:an?|(?:kind|sort|species) of) [a-z’ -]+(?=, §)/;

/** Tells whether `sectionNumber` is that of a top-level division: A, B and so on. */
export function isLetteredSection(sectionNumber: string): boolean {
  return /^[A-H]$/.test(sectionNumber);
}

/** Empties each citation, and makes the Greek within a translation part of its italics. */
function simplifyMarkup(entryXml: string): string {
  return entryXml
    .replace(CITATION_PATTERN, '<bibl/>')
    .replace(ITALIC_ELEMENT_PATTERN, (element) => element.replace(FOREIGN_TAG_PATTERN, ''));
}

function removeBrackets(text: string): string {
  const shortenedText = text.replace(INNERMOST_BRACKETS_PATTERN, ' ');
  return shortenedText === text ? text : removeBrackets(shortenedText);
}

function normalizeMarkedText(markedText: string): string {
  return removeBrackets(markedText)
    .replaceAll('ʼ', '’')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(ROMAN_NUMBER_PATTERN, '$1')
    .replace(DESCRIPTION_PATTERN, '‹$&›');
}

/** Parses one `<div2>` element. Parenthetical remarks are omitted. */
export function parseEntry(xmlBytes: Buffer): LsjEntry {
  const preamble: LsjSection = { depth: 0, number: '', markedText: '' };
  const sections: LsjSection[] = [];
  const openTags: string[] = [];
  let section = preamble;

  const parser = new SaxesParser({ position: false, xmlns: false });
  parser.on('opentag', ({ name, attributes }) => {
    openTags.push(name);
    if (name === 'bibl') section.markedText += '§';
    if (name === 'sense') {
      const number = attributes.n ?? '';
      // The markup wrongly nests the sections after E within it.
      const depth = isLetteredSection(number) ? 1 : Number(attributes.level);
      section = { depth, number, markedText: '' };
      sections.push(section);
    }
  });
  parser.on('closetag', () => openTags.pop());
  parser.on('text', (text) => {
    if (openTags.includes('head')) return;
    if (openTags.includes('quote')) {
      section.markedText += text.replace(/[;:—]/g, '');
    } else if (openTags.includes('foreign')) {
      section.markedText += text.replace(INNER_DELIMITER_PATTERN, '');
    } else if (openTags.includes('i')) {
      section.markedText += text.replace(ITALIC_RUN_PATTERN, '‹$&›');
    } else {
      section.markedText += text;
    }
  });
  parser.write(simplifyMarkup(xmlBytes.toString())).close();

  return {
    preamble: normalizeMarkedText(preamble.markedText),
    sections: sections.map((parsedSection) => ({
      ...parsedSection,
      markedText: normalizeMarkedText(parsedSection.markedText),
    })),
  };
}
