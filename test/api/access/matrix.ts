export const matrix = Object.entries(import.meta.glob('./*.rows.ts', { eager: true }));
