import type { ScamKind } from '../../content/messageCheck/scamKinds';
import { assessMessage } from './assessMessage';
import {
  describeSignal,
  findScamKind,
  mergeSpans,
  selectSignals,
  type Reason,
} from './explainSignals';
import { describeLinks, type LinkDestination } from './links/describeLinks';
import type { Models } from './model/linearModel';
import { loadModels } from './model/loadModels';
import { parseMessage } from './parseMessage';
import { normalizeText, toSourceSpan, type Span } from './text/normalizeText';
import { splitSections } from './text/splitSections';
import { VERDICTS, type Verdict } from './verdict';

export const MAX_MESSAGE_LENGTH = 100_000;

export interface MessageCheck {
  verdict: Verdict;
  /** Set only for the `risk` verdict. */
  scamKind: ScamKind | null;
  reasons: Reason[];
  /** The parts of the checked text behind `reasons`, in order and without overlap. */
  highlights: Span[];
  links: LinkDestination[];
}

/**
 * Checks a pasted text, email or link. It is synchronous and makes no request.
 * Throws a RangeError if `source` is longer than MAX_MESSAGE_LENGTH.
 */
export function checkMessage(source: string, models: Models = loadModels()): MessageCheck {
  if (source.length > MAX_MESSAGE_LENGTH) {
    throw new RangeError(`source length ${source.length} exceeds ${MAX_MESSAGE_LENGTH}`);
  }
  const normalized = normalizeText(source);
  const sections = splitSections(normalized.text).map(({ start, end }) => {
    const message = parseMessage(normalized.text.slice(start, end));
    return { offset: start, links: message.links, ...assessMessage(message, models) };
  });

  const verdict =
    VERDICTS.find((candidate) => sections.some((section) => section.verdict === candidate)) ??
    'unknown';
  const signals = sections
    .filter((section) => section.verdict === verdict)
    .flatMap(({ offset, signals: sectionSignals }) =>
      sectionSignals.map((signal) => ({
        ...signal,
        spans: signal.spans.map(({ start, end }) =>
          toSourceSpan(normalized, { start: offset + start, end: offset + end }),
        ),
      })),
    );
  const shownSignals = selectSignals(signals, verdict);

  return {
    verdict,
    scamKind: verdict === 'risk' ? findScamKind(signals) : null,
    reasons: shownSignals.map((signal) => describeSignal(signal, verdict)),
    highlights: mergeSpans(shownSignals.flatMap(({ spans }) => spans)),
    links: describeLinks(sections.flatMap(({ links }) => links)),
  };
}
