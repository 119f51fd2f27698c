import {marked} from 'marked';

/** Returns the href of each link and each image in markdown, in document order. */
export function findMarkdownReferences(markdown) {
  const links = [];
  const imageKeys = [];
  marked.walkTokens(marked.lexer(markdown), (token) => {
    if (token.type === 'link') {
      links.push(token.href);
    } else if (token.type === 'image') {
      imageKeys.push(token.href);
    }
  });
  return {links, imageKeys};
}
