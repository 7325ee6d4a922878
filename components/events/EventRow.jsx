import { dotted } from '../../utils/dotted';
import { firstDayOf, shortWhen } from '../../utils/eventDates';
import { DayBadge } from '../ui/DayBadge';
import { Row } from '../ui/Row';

export function EventRow({ event }) {
  return (
    <Row
      href={`/events/${event.id}`}

      leading={<DayBadge day={firstDayOf(event)} />}
      title={event.title}
      detail={dotted(shortWhen(event), event.placeName)}
    />
  );
}
