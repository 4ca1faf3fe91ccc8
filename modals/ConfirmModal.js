import Button from '../components/Button.js';
import Type from '../components/Type.js';
import SheetModal from './SheetModal.js';

/** `sheet.subject` is `{ question, consequence, answer, onConfirm }`. */
const ConfirmModal = ({ sheet: { subject, modal } }) => {
  if (!subject) return null;
  const confirm = () => {
    subject.onConfirm();
    modal.onClose();
  };
  return (
    <SheetModal {...modal} title={subject.question}>
      <Type>{subject.consequence}</Type>
      <Button title={subject.answer} onPress={confirm} />
      <Button isQuiet title="Cancel" onPress={modal.onClose} />
    </SheetModal>
  );
};

export default ConfirmModal;
