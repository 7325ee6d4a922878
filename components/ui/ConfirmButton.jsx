import { useConfirm } from '../../context/DialogContext';
import { ActionButton } from './Button';

/** A button for what cannot be undone. `question` is `{ title, message, confirmLabel }`. */
export function ConfirmButton({ question, action, ...button }) {
  const confirm = useConfirm();

  async function askFirst() {
    if (await confirm({ ...question, isDangerous: true })) await action();
  }

  return <ActionButton variant="danger" action={askFirst} {...button} />;
}
