const CHECK_LINK_PATTERN = /^hearthwatch:\/\/\/?check\/?(?:\?(.*))?$/is;

/**
 * Returns the text of a `hearthwatch://check?text=…` link, which is empty if the link has none.
 * Returns null for any other `url`.
 */
export function parseCheckLink(url: string): string | null {
  const match = CHECK_LINK_PATTERN.exec(url);
  if (!match) {
    return null;
  }
  // `text` runs to the end, so that an unencoded "&" or "#" cannot cut a link off the message.
  const encodedText = /(?:^|&)text=(.*)/s.exec(match[1] ?? '')?.[1] ?? '';
  return new URLSearchParams(`text=${encodedText.replace(/&/g, '%26')}`).get('text');
}
