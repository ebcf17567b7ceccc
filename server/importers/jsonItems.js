import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { noop } from 'es-toolkit';
import Assembler from 'stream-json/Assembler.js';
import Parser from 'stream-json/Parser.js';

const MAX_JSON_DEPTH = 16;
// The depth inside the root object and one of its arrays.
const ITEM_ARRAY_DEPTH = 2;

/** Yields `{ line, tokens }`. The parser counts no lines, so it gets at most one line at a time. */
async function* readTokens(path) {
  const parser = new Parser({ streamValues: false }).on('error', noop);
  const decoder = new TextDecoderStream('utf-8', { fatal: true });
  let line = 1;
  for await (const chunk of Readable.toWeb(createReadStream(path)).pipeThrough(decoder)) {
    for (const text of chunk.split(/(?<=\n)/)) {
      parser.write(text);
      const tokens = [];
      for (let token = parser.read(); token; token = parser.read()) tokens.push(token);
      if (parser.errored) throw new Error(`line ${line} is not valid JSON.`);
      yield { line, tokens };
      if (text.endsWith('\n')) line += 1;
    }
  }
}

/**
 * Streams the objects in the arrays `arrayNames` of a JSON file's root object, as `{ line, item }`.
 * At the end it calls `checkRoot` with the rest of the root object.
 */
export async function* readJsonItems(path, { arrayNames, checkRoot }) {
  const assembler = new Assembler();
  const isInItemArray = () =>
    assembler.depth === ITEM_ARRAY_DEPTH &&
    Array.isArray(assembler.current) &&
    arrayNames.includes(assembler.path[0]);
  let itemLine;
  for await (const { line, tokens } of readTokens(path)) {
    for (const token of tokens) {
      if (token.name === 'startObject' && isInItemArray()) itemLine = line;
      assembler.consume(token);
      if (assembler.depth > MAX_JSON_DEPTH) {
        throw new Error(`line ${line} is nested deeper than ${MAX_JSON_DEPTH} levels.`);
      }
      if (token.name === 'endObject' && isInItemArray()) {
        yield { line: itemLine, item: assembler.current.pop() };
      }
    }
  }
  if (!assembler.done) throw new Error('the JSON is cut off.');
  checkRoot(assembler.current);
}
