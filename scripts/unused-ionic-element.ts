/** Stands in, in the app's build, for an element that Ionic's React package registers and that we never show. */
export function defineCustomElement(): void {}
