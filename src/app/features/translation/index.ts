// No `AppFeature`, so that none of this is in the first screen's JavaScript.
export { Translatable } from './Translatable.tsx';
