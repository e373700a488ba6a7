import {Button} from './Button';
import {Dialog} from './Dialog';
import {TextField} from './TextField';
import {useNameForm, type NameForm} from './useNameForm';

interface NameDialogProps extends NameForm {
  title: string;
  label: string;
  verb: string;
  code?: boolean;
  /** Called on Cancel, and after a submit that worked. */
  onClose(): void;
}

export function NameDialog({
  title,
  label,
  verb,
  code,
  onClose,
  onSubmit,
  ...form
}: NameDialogProps) {
  const {field, submit} = useNameForm({
    ...form,
    onSubmit: name => onSubmit(name).then(onClose),
  });
  return (
    <Dialog
      title={title}
      onClose={onClose}
      buttons={
        <>
          <Button label="Cancel" variant="quiet" onPress={onClose} />
          <Button label={verb} onPress={submit} />
        </>
      }
    >
      <TextField label={label} code={code} selectTextOnFocus {...field} />
    </Dialog>
  );
}
