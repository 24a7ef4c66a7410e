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

const CITATION_TAGS = new Set(['bibl', 'author', 'title', 'date', 'placeName']);
const ITALIC_RUN_PATTERN = /[^\s,;:—()[\]](?:[^,;:—()[\]]*[^\s,;:—()[\]])?/g;
/** Greek question marks and colons inside a Greek phrase, which must not end a clause. */
const INNER_DELIMITER_PATTERN = /[;:—](?=.*\p{L})/gu;
const INNERMOST_BRACKETS_PATTERN = /\([^()]*\)|\[[^[\]§]*\]/g;

function removeBrackets(text: string): string {
  const shortenedText = text.replace(INNERMOST_BRACKETS_PATTERN, ' ');
  return shortenedText === text ? text : removeBrackets(shortenedText);
}

function normalizeMarkedText(markedText: string): string {
  return removeBrackets(markedText).replaceAll('ʼ', '’').replace(/\s+/g, ' ').trim();
}

/** Parses one `<div2>` element. Parenthetical remarks are omitted. */
export function parseEntry(entryXml: string): LsjEntry {
  const preamble: LsjSection = { depth: 0, number: '', markedText: '' };
  const sections: LsjSection[] = [];
  const openTags: string[] = [];
  let section = preamble;

  const parser = new SaxesParser({ position: false, xmlns: false });
  parser.on('opentag', ({ name, attributes }) => {
    openTags.push(name);
    if (CITATION_TAGS.has(name)) section.markedText += '§';
    if (name === 'sense') {
      section = { depth: Number(attributes.level), number: attributes.n ?? '', markedText: '' };
      sections.push(section);
    }
  });
  parser.on('closetag', () => openTags.pop());
  parser.on('text', (text) => {
    if (openTags.some((name) => name === 'head' || CITATION_TAGS.has(name))) return;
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
  parser.write(entryXml).close();

  return {
    preamble: normalizeMarkedText(preamble.markedText),
    sections: sections.map((parsedSection) => ({
      ...parsedSection,
      markedText: normalizeMarkedText(parsedSection.markedText),
    })),
  };
}
