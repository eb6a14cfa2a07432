// With no graphics processor, a drawn map costs as much as all the rest of a test. So a test names the map that it needs.

const MAPS = {
  /** The app leaves the map's code unloaded in a browser without this, and shows its list or sketch. */
  none: () => delete Promise.withResolvers,
  /** The real map, with its pins, buttons and gestures. Only the painting of its canvas is left out. */
  blank: () => {
    for (const name of ['clear', 'drawArrays', 'drawElements', 'drawArraysInstanced', 'drawElementsInstanced'])
      WebGL2RenderingContext.prototype[name] = () => {};
  },
};

/** `map` is 'none', 'blank' or 'drawn'. */
export async function limitMaps(context, map) {
  if (map === 'drawn' || (map === 'blank' && process.env.SCREENSHOTS)) return;
  await context.addInitScript(MAPS[map]);
}
