import type { Span } from './normalizeText';

const TARGET_SECTION_LENGTH = 1500;

/**
 * Divides `text` at whitespace into sections of similar length. Each is scored alone, so that a
 * long harmless passage cannot dilute a scam.
 */
export function splitSections(text: string): Span[] {
  const sectionLength = Math.ceil(text.length / Math.ceil(text.length / TARGET_SECTION_LENGTH));
  const boundaryPattern = /\s(?=\S)/g;
  const sections: Span[] = [];
  let start = 0;
  do {
    boundaryPattern.lastIndex = start + sectionLength;
    const boundary = boundaryPattern.exec(text)?.index ?? text.length;
    const end = text.length - boundary < sectionLength / 2 ? text.length : boundary;
    sections.push({ start, end });
    start = end;
  } while (start < text.length);
  return sections;
}
