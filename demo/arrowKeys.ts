// Runs in the demo's page before the app, and stands in for the browser's geolocation.
import { destination } from '../core/src/geo/distance';
import { START } from './start';

const STEP_M = 15;
const BEARINGS: Partial<Record<string, number>> = {
  ArrowUp: 0,
  ArrowRight: 90,
  ArrowDown: 180,
  ArrowLeft: 270,
};

const watchers = new Map<number, PositionCallback>();
let lastWatchId = 0;
let place = START;

function tell(watcher: PositionCallback): void {
  watcher({
    coords: { latitude: place.lat, longitude: place.lng, accuracy: 10 },
    timestamp: Date.now(),
  } as GeolocationPosition);
}

Object.assign(navigator.geolocation, {
  getCurrentPosition: tell,
  watchPosition(watcher) {
    watchers.set(++lastWatchId, watcher);
    setTimeout(() => tell(watcher));
    return lastWatchId;
  },
  clearWatch: (id) => void watchers.delete(id),
} satisfies Geolocation);

const query = navigator.permissions.query.bind(navigator.permissions);
navigator.permissions.query = async (permission) =>
  permission.name === 'geolocation' ? ({ state: 'granted' } as PermissionStatus) : query(permission);

window.addEventListener(
  'keydown',
  (event) => {
    const bearing = BEARINGS[event.key];
    if (bearing === undefined || event.target instanceof HTMLInputElement) return;
    // Or the map would pan as well.
    event.preventDefault();
    event.stopPropagation();
    place = destination(place, bearing, STEP_M);
    watchers.forEach(tell);
  },
  { capture: true },
);
