/** Prints a heading and its rows in aligned columns. */
export function printTable(heading: string[], rows: string[][]): void {
  const lines = [heading, ...rows];
  const widths = heading.map((_, column) =>
    lines.reduce((widest, line) => Math.max(widest, line[column]?.length ?? 0), 0),
  );
  for (const line of lines)
    console.log(
      line
        .map((cell, column) => cell.padEnd(widths[column] ?? 0))
        .join('  ')
        .trimEnd(),
    );
}
