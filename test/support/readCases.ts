import { readFileSync } from 'node:fs';
import path from 'node:path';

const CASES_DIRECTORY = path.join(__dirname, '..', 'cases');

/** Parses the JSON Lines file `test/cases/<fileName>`. */
export const readCases = <Row>(fileName: string): Row[] =>
  readFileSync(path.join(CASES_DIRECTORY, fileName), 'utf8')
    .split('\n')
    .filter(line => line.trim() !== '')
    .map(line => JSON.parse(line) as Row);
