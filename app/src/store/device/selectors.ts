import type { State } from '../state';

export type LocationProblem = 'notAsked' | 'denied' | 'servicesOff' | 'noPlayServices' | 'approximate';

export function selectLocationProblem({ device: { access } }: State): LocationProblem | null {
  if (!access) return null;
  // First, because iOS also reports the permission as denied while the services are off.
  if (!access.servicesOn) return 'servicesOff';
  if (access.foreground !== 'granted') return access.foreground === 'denied' ? 'denied' : 'notAsked';
  if (access.lacksPlayServices) return 'noPlayServices';
  return access.precise ? null : 'approximate';
}

/** True without Play services too, since only asking for a fix shows that they are back. */
export function selectCanLocate({ device: { access } }: State): boolean {
  return access?.foreground === 'granted' && access.servicesOn;
}
