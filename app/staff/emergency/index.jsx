import { OrderedList } from '../../../components/staff/OrderedList';
import { readable } from '../../../rules/phoneNumbers';

export default function StaffEmergencyNumbers() {
  return (
    <OrderedList
      kind="emergency"
      describe={({ label, number }) => ({ title: label, detail: readable(number) })}
    />
  );
}
