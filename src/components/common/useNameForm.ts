import {useRef, useState} from 'react';
import {describeError} from '../../domain/text/wording';

export interface NameForm {
  initial?: string;
  /** Why this name will not do, or null. */
  problemWith(typed: string): string | null;
  /** If it rejects, the reason shows beside the field and the name stays. */
  onSubmit(name: string): Promise<unknown>;
}

/** The state of a form whose one field is a name. Spread `field` on a TextField. */
export function useNameForm({initial = '', problemWith, onSubmit}: NameForm) {
  const [typed, setTyped] = useState(initial);
  const [error, setError] = useState<string | null>(null);
  const busy = useRef(false);

  async function submit() {
    const problem = problemWith(typed);
    if (busy.current) {
      return;
    }
    setError(problem);
    if (problem === null) {
      busy.current = true;
      await onSubmit(typed.trim()).catch(failure =>
        setError(describeError(failure)),
      );
      busy.current = false;
    }
  }

  const field = {
    // Uncontrolled: a value that reached it through a portal would come a render late.
    defaultValue: initial,
    error,
    autoFocus: true,
    onSubmitEditing: submit,
    onChangeText(text: string) {
      setTyped(text);
      setError(error && problemWith(text));
    },
  };
  return {typed, field, submit};
}
