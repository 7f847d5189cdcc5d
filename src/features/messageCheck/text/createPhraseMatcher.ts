import { splitPhrases } from '../../../content/messageCheck/words';
import type { Span } from './normalizeText';
import { tokenizePhrase, type Token } from './tokenizeText';

export interface PhraseMatch<Label> extends Span {
  label: Label;
  firstTokenIndex: number;
  lastTokenIndex: number;
  sentenceIndex: number;
}

interface TrieNode<Label> {
  labels: Set<Label>;
  children: Map<string, TrieNode<Label>>;
}

function createNode<Label>(): TrieNode<Label> {
  return { labels: new Set(), children: new Map() };
}

/**
 * Returns a function that finds every phrase of `phraseLists` in a token list, in order of
 * position. Each entry pairs a label with its comma-separated phrases.
 */
export function createPhraseMatcher<Label>(phraseLists: [Label, string][]) {
  const root = createNode<Label>();
  for (const [label, phrases] of phraseLists) {
    for (const phrase of splitPhrases(phrases)) {
      let node = root;
      for (const value of tokenizePhrase(phrase)) {
        const child = node.children.get(value) ?? createNode();
        node.children.set(value, child);
        node = child;
      }
      node.labels.add(label);
    }
  }

  return function matchPhrases(tokens: Token[]): PhraseMatch<Label>[] {
    const matches: PhraseMatch<Label>[] = [];
    tokens.forEach(({ start, sentenceIndex }, firstTokenIndex) => {
      let node = root;
      for (let lastTokenIndex = firstTokenIndex; ; lastTokenIndex++) {
        const token = tokens[lastTokenIndex];
        const child = token && node.children.get(token.value);
        if (!child) {
          return;
        }
        node = child;
        for (const label of node.labels) {
          const { end } = token;
          matches.push({ label, start, end, firstTokenIndex, lastTokenIndex, sentenceIndex });
        }
      }
    });
    return matches;
  };
}
