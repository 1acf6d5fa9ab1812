import {createGridTile} from './gridTile.mjs';
import {createStreetTile} from './streetTile.mjs';
import {createWorldTile} from './worldTile.mjs';

const TILE_FACTORIES = {
  grid: createGridTile,
  streets: createStreetTile,
  world: createWorldTile,
};
const TILE_URL_PATTERN = /^\/(grid|streets|world)\/(\d+)\/(\d+)\/(\d+)$/;

const tilesByUrl = new Map();

/** Dev server middleware that answers `/SOURCE/ZOOM/X/Y` with a vector tile. */
export function serveTile(request, response, next) {
  const match = TILE_URL_PATTERN.exec(request.url);
  if (match === null) {
    next();
    return;
  }
  const [url, sourceName, ...tileAddress] = match;
  if (!tilesByUrl.has(url)) {
    tilesByUrl.set(url, TILE_FACTORIES[sourceName](...tileAddress.map(Number)));
  }
  response.setHeader('Content-Type', 'application/vnd.mapbox-vector-tile');
  response.end(tilesByUrl.get(url));
}
