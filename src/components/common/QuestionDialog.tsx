import {useQuestion} from '../../stores/questions';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {Text} from './Text';

export function QuestionDialog() {
  const question = useQuestion(state => state.question);
  if (!question) {
    return null;
  }
  const {title, message, answers, destructive, settle} = question;
  const main = destructive ? 'danger' : 'primary';
  const cancel = () => settle(null);
  return (
    <Dialog
      title={title}
      onClose={cancel}
      buttons={
        <>
          <Button label="Cancel" variant="quiet" onPress={cancel} />
          {answers.map(answer => (
            <Button
              key={answer}
              label={answer}
              variant={answer === answers.at(-1) ? main : 'secondary'}
              onPress={() => settle(answer)}
            />
          ))}
        </>
      }
    >
      <Text tone="inkSoft">{message}</Text>
    </Dialog>
  );
}
