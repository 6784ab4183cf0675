/** At 4 bytes a character, a name and its suffix stay under the file systems' limit of 255 bytes. */
const MAX_TITLE_LENGTH = 50;

/** Characters that a file system reserves or that `java.net.URI` refuses in a path. */
const UNSAFE_CHARACTERS = /[\s\u0000-\u001f\u007f-\u009f/\\:*?"<>|[\]{}^`%#]+/g;

/** A file name without an extension, such as `North wall - Cut sheet`. `title` is the user's text. */
export function createFileName(title: string, typeName: string): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS, ' ').replace(/^[. ]+/, '');
  const shortTitle = Array.from(safeTitle).slice(0, MAX_TITLE_LENGTH).join('').trim();
  return shortTitle ? `${shortTitle} - ${typeName}` : typeName;
}
