const MAX_LENGTH = 40

/** Shortens a cell for display in a message or a label. A cell can be megabytes long. */
export function truncateCell(text: string): string {
    return text.length > MAX_LENGTH ? `${text.slice(0, MAX_LENGTH)}…` : text
}
