/** For an element's text, or an attribute in double quotes. */
export const escapeHtml = (text: string): string =>
  text.replace(/["&<>]/g, (char) => `&#${char.charCodeAt(0)};`);
