export function buildPlayerPage(): string
