// Prints, as a JSON array, the code points that have a glyph in the font file given as argument.
import { openSync } from 'fontkit';

const font = openSync(process.argv[2]);

console.log(
  JSON.stringify(font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint))),
);
