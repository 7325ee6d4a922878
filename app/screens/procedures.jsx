import { PagesScreen } from '../../components/info/PagesScreen';

export default function Procedures() {
  return <PagesScreen kind="procedure" searchSection="procedures" />;
}
