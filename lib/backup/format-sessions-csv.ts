import Papa from 'papaparse';

import { NO_SUBJECT_LABEL } from '@/constants/subjects';
import type { LocalDate } from '@/lib/time/local-date';

export type CsvSession = {
  subjectName: string | null;
  localDate: LocalDate;
  localHour: number;
  localMinute: number;
  startedAt: number;
  endedAt: number;
  actualMin: number;
  plannedMin: number;
};

const NEWLINE = '\r\n';
// Excel reads a file without this mark in the system's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

export const SESSIONS_CSV_HEADER = `${BYTE_ORDER_MARK}Subject,Date,Start time,Minutes,Planned minutes,Started (UTC),Ended (UTC)${NEWLINE}`;

function formatStartTime({ localHour, localMinute }: CsvSession): string {
  return [localHour, localMinute].map((part) => String(part).padStart(2, '0')).join(':');
}

function formatUtcTime(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 19).replace('T', ' ');
}

/** The CSV lines of one or more sessions, each with its line ending. */
export function formatSessionsCsv(sessions: CsvSession[]): string {
  const rows = sessions.map((session) => [
    session.subjectName ?? NO_SUBJECT_LABEL,
    session.localDate,
    formatStartTime(session),
    session.actualMin,
    session.plannedMin,
    formatUtcTime(session.startedAt),
    formatUtcTime(session.endedAt),
  ]);
  // The subject is first and quoted, so a spreadsheet that splits at semicolons keeps it whole too.
  const options = { newline: NEWLINE, quotes: [true], escapeFormulae: /^[=+\-@\t\r]/ };
  return Papa.unparse(rows, options) + NEWLINE;
}
