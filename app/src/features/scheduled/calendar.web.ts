import { download } from '../../ui/download';
import type * as Phone from './calendar';
import { calendarFile } from './calendar-file';

export const addToCalendar: typeof Phone.addToCalendar = async (event) => {
  download(new Blob([calendarFile(event)], { type: 'text/calendar;charset=utf-8' }), `${event.id}.ics`);
  return 'downloaded';
};
