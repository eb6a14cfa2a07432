declare const MAP_CODE_FOLDER: string;

/** Where the map's SDK and its assets are served. The folder is named by its content. */
export const MAP_CODE_URL = `${location.protocol}//${location.host}/map-sdk/${MAP_CODE_FOLDER}`;
