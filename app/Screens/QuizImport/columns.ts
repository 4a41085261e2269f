import type { ColumnRole, Table } from '@Types/quizImport';

import { formatExcerpt } from './excerpt';

export interface Column {
  index: number;
  role: ColumnRole;
  /** Empty without a header. */
  name: string;
  /** The start of the first cell with content. */
  example: string;
}

/** Omits the columns that have no content below the header. */
export function listColumns(table: Table): Column[] {
  const header = table.hasHeader ? table.rows[0] : undefined;
  return table.roles.flatMap((role, index) => {
    const row = table.rows.find((other) => other !== header && other.cells[index]);
    if (!row) return [];
    return {
      index,
      role,
      name: formatExcerpt(header?.cells[index] ?? ''),
      example: formatExcerpt(row.cells[index] ?? ''),
    };
  });
}

/** Only explanations can span several columns. For any other role, the two columns swap. */
export function assignRole(roles: ColumnRole[], column: Column, role: ColumnRole): ColumnRole[] {
  const isUnique = role !== 'explanation' && role !== 'unused';
  return roles.map((other, index) => {
    if (index === column.index) return role;
    return isUnique && other === role ? column.role : other;
  });
}
