/** What a gesture does, for someone who makes none. `key` is its key in a browser. */
export type NamedAction = { name: string; label: string; key: string; run: () => void };
