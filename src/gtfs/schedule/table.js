import { strFromU8 } from 'fflate';
import Papa from 'papaparse';

const CSV_FORMAT = { delimiter: ',', newline: '\n' };
const MAX_ROW_LENGTH = 64 * 1024;
const LATIN1_BYTE_ORDER_MARK = /^\xef\xbb\xbf/;

/**
 * Streams a CSV file to `onRows(rows, columns)`. A row is an array of untrimmed strings, possibly
 * blank or short, and `columns` maps a column name to its index. Text that `shouldParse` rejects is
 * skipped. Errors from `onRows` are prefixed with `fileName`. A file that `isOptional` may be
 * absent or blank.
 *
 * `isAscii` is for the large files, of which only ids and numbers are read: on Hermes, decoding
 * them as Latin-1 takes under half the time of UTF-8.
 */
export async function streamRows(archive, table, onRows) {
  const { fileName, requiredColumns, shouldParse, isAscii, isOptional } = table;
  if (isOptional && !archive.hasFile(fileName)) return;
  const decoder = new TextDecoder();
  let columns = null;
  let pendingText = '';

  function parseLines(text) {
    if (columns && shouldParse && !shouldParse(text)) return;
    const csvText = columns ? text : text.replace(LATIN1_BYTE_ORDER_MARK, '');
    const { data: rows, errors } = Papa.parse(csvText, CSV_FORMAT);
    if (errors.length > 0) {
      throw new Error(`${errors[0].message} in row "${String(rows[errors[0].row]).slice(0, 80)}"`);
    }
    if (!columns) {
      const headerIndex = rows.findIndex((row) => !isBlankRow(row));
      if (headerIndex === -1) return;
      columns = indexColumns(rows.splice(0, headerIndex + 1).pop(), requiredColumns);
    }
    onRows(rows, columns);
  }

  function appendText(text) {
    // CRLF becomes a blank row, which is safe where a piece ends between the two characters.
    pendingText += text.replaceAll('\r', '\n');
    const rowsEnd = findRowsEnd(pendingText);
    try {
      if (pendingText.length - rowsEnd > MAX_ROW_LENGTH) {
        throw new Error(`a row is over ${MAX_ROW_LENGTH} characters`);
      }
      parseLines(pendingText.slice(0, rowsEnd));
    } catch (error) {
      throw new Error(`${fileName}: ${error.message}`, { cause: error });
    }
    pendingText = pendingText.slice(rowsEnd);
  }

  await archive.streamFile(fileName, (bytes) =>
    appendText(isAscii ? strFromU8(bytes, true) : decoder.decode(bytes, { stream: true })),
  );
  appendText('\n');
  if (pendingText !== '') throw new Error(`${fileName}: a quoted field is not closed`);
  if (!columns && !isOptional) throw new Error(`${fileName}: the header row is missing`);
}

/** Streams the rows of a small file to `onRecord` as objects of trimmed strings, '' if absent. */
export function streamRecords(archive, table, onRecord) {
  const columnNames = [...table.requiredColumns, ...(table.optionalColumns ?? [])];
  return streamRows(archive, table, (rows, columns) => {
    for (const row of rows) {
      if (isBlankRow(row)) continue;
      const record = {};
      for (let index = 0; index < columnNames.length; index++) {
        record[columnNames[index]] = row[columns[columnNames[index]]]?.trim() ?? '';
      }
      onRecord(record);
    }
  });
}

export function isBlankRow(row) {
  return row.every((field) => field.trim() === '');
}

// Returns the length of the complete rows. A newline in a quoted field does not end a row.
function findRowsEnd(text) {
  const quoteIndexes = listFieldQuoteIndexes(text);
  // The closing quote can be in a later slice.
  if (quoteIndexes.length % 2 === 1) quoteIndexes.push(text.length);
  let newlineIndex = text.lastIndexOf('\n');
  while (quoteIndexes.at(-1) > newlineIndex) {
    const [openingIndex] = quoteIndexes.splice(-2);
    if (openingIndex < newlineIndex) newlineIndex = text.lastIndexOf('\n', openingIndex);
  }
  return newlineIndex + 1;
}

// Returns the opening and closing quotes in turn. A doubled quote closes and reopens its field,
// and a quote inside an unquoted field, as in `36" wide`, is plain text.
function listFieldQuoteIndexes(text) {
  const indexes = [];
  for (let index = text.indexOf('"'); index !== -1; index = text.indexOf('"', index + 1)) {
    const isClosing = indexes.length % 2 === 1;
    const startsField = index === 0 || text[index - 1] === ',' || text[index - 1] === '\n';
    if (isClosing || startsField || indexes[indexes.length - 1] === index - 1) indexes.push(index);
  }
  return indexes;
}

function indexColumns(header, requiredColumns) {
  const names = header.map((name) => name.trim().toLowerCase());
  const missingNames = requiredColumns.filter((name) => !names.includes(name));
  if (missingNames.length > 0) throw new Error(`missing column ${missingNames.join(', ')}`);
  return Object.fromEntries(names.map((name, index) => [name, index]));
}
