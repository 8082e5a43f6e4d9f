import type { FastifyReply } from 'fastify';
import { unparse } from 'papaparse';

/** A sheet to download. A cell that a spreadsheet would run as a formula is marked as text. */
export function csvDownload(
  reply: FastifyReply,
  fileName: string,
  fields: string[],
  data: (string | number)[][],
): string {
  reply.header('content-disposition', `attachment; filename="${encodeURIComponent(fileName)}"`);
  // The byte order mark makes Excel read UTF-8. The library's own pattern misses multi-line cells.
  return `\uFEFF${unparse({ fields, data }, { escapeFormulae: /^[=+\-@\t\r]/ })}`;
}
