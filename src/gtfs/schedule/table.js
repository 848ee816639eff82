import { strFromU8 } from 'fflate';
import Papa from 'papaparse';

const CSV_FORMAT = { delimiter: ',', newline: '\n' };
const MAX_ROW_LENGTH = 64 * 1024;
const LATIN1_BYTE_ORDER_MARK = /^\xef\xbb\xbf/;

/**
 * Streams a CSV file to `onRows(rows, columns)`. A row is an array of untrimmed strings, possibly
 * blank or short, and `columns` maps a column name to its index. Text that `shouldParse` rejects is
 * skipped. Errors from `onRows` are prefixed with `fileName`.
 *
 * `isAscii` is for the large files, of which only ids and numbers are read: on Hermes, decoding
 * them as Latin-1 takes under half the time of UTF-8.
 */
export async function streamRows(archive, table, onRows) {
  const { fileName, requiredColumns, shouldParse, isAscii } = table;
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
  if (!columns) throw new Error(`${fileName}: the header row is missing`);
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

// Returns the length of the complete rows. After an odd number of quotes, a newline is in a field.
function findRowsEnd(text) {
  let end = text.lastIndexOf('\n') + 1;
  if (!text.includes('"')) return end;
  const parts = text.slice(0, end).split('"');
  if (parts.length % 2 === 1) return end;
  for (let index = parts.length - 1; index >= 0; index--) {
    end -= parts[index].length;
    const newlineIndex = index % 2 === 0 ? parts[index].lastIndexOf('\n') : -1;
    if (newlineIndex !== -1) return end + newlineIndex + 1;
    end -= 1;
  }
  return 0;
}

function indexColumns(header, requiredColumns) {
  const names = header.map((name) => name.trim().toLowerCase());
  const missingNames = requiredColumns.filter((name) => !names.includes(name));
  if (missingNames.length > 0) throw new Error(`missing column ${missingNames.join(', ')}`);
  return Object.fromEntries(names.map((name, index) => [name, index]));
}
