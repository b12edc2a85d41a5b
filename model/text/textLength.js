import { z } from 'zod';

/** Counts code points, so that a character outside the BMP counts once. */
export function countCharacters(text) {
  return [...text].length;
}

export function createTextSchema(maxLength) {
  return z.string().refine((text) => countCharacters(text) <= maxLength, `exceeds ${maxLength} characters`);
}

/** Splits `text` into parts of at most `maxLength` characters, after whitespace where some is near the limit. */
export function splitText(text, maxLength) {
  const characters = [...text];
  const parts = [];
  while (characters.length > maxLength) {
    const breakIndex = characters.slice(0, maxLength).findLastIndex((character) => /\s/.test(character));
    parts.push(characters.splice(0, breakIndex > maxLength / 2 ? breakIndex + 1 : maxLength).join(''));
  }
  return [...parts, characters.join('')];
}
