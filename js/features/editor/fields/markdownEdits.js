// Each function takes a text and its selection, {start, end}, and returns the edited text.

const escapeLinkText = (text) => text.replace(/[[\]\\]/g, '\\$&');

// Markdown ignores a marker that is next to a space, so the selection's outer spaces stay outside it.
function wrapSelection(text, {start, end}, wrap) {
  const selectedText = text.slice(start, end);
  const wrappedText = selectedText.replace(selectedText.trim(), wrap);
  return text.slice(0, start) + wrappedText + text.slice(end);
}

export function insertBold(text, selection, placeholder) {
  return wrapSelection(text, selection, (words) => `**${words || placeholder}**`);
}

export function insertLink(text, selection, {title, url}) {
  return wrapSelection(text, selection, (words) => `[${escapeLinkText(words || title)}](${url})`);
}

/** Adds prefix to the line of the cursor, or removes it if it is there. */
export function toggleLinePrefix(text, {start}, prefix) {
  const lineStart = text.slice(0, start).lastIndexOf('\n') + 1;
  const rest = text.slice(lineStart);
  return text.slice(0, lineStart) + (rest.startsWith(prefix) ? rest.slice(prefix.length) : prefix + rest);
}

/** Adds the image as a paragraph below the line of the cursor. */
export function insertImage(text, {end}, {caption, mediaKey}) {
  const lineEnd = `${text}\n`.indexOf('\n', end);
  return `${text.slice(0, lineEnd)}\n\n![${escapeLinkText(caption)}](${mediaKey})\n${text.slice(lineEnd)}`.trimStart();
}
