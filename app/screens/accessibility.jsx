import { Statement } from '../../components/account/Statement';

export default function Accessibility() {
  return <Statement name="accessibility" />;
}
