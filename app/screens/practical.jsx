import { PagesScreen } from '../../components/info/PagesScreen';

export default function PracticalInfo() {
  return <PagesScreen kind="practical" searchSection="practical" />;
}
