import { asOneEvent, eventsOf, type Category, type WarningArea, type WarningEvent } from '@cwm/core';
import { createSelector } from '@reduxjs/toolkit';
import { selectAreas } from '../../../store/areas/selectors';

export type EventOf = (area: WarningArea) => WarningEvent;

export const asOwnEvent: EventOf = (area) => asOneEvent([area]);

/** Finds an area's event. Areas of one event get the same object. */
export const selectEventOf = createSelector([selectAreas], (areas): EventOf => {
  const byArea = new Map<WarningArea, WarningEvent>();
  for (const event of eventsOf(areas)) for (const area of event.areas) byArea.set(area, event);
  return (area) => byArea.get(area) ?? asOwnEvent(area);
});

/** Whose icon stands for an event: a fight's, also where it is outnumbered, or else the most reported category's. */
export const iconCategoryOf = ({ categories }: WarningEvent): Category =>
  categories.includes('fight') ? 'fight' : categories[0];
