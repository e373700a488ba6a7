import {useJob} from '../../stores/transfer/jobs';
import {Button, Dialog, ProgressBar, Text} from '../common';

/** On its own, since drawing the whole dialog would slow the job. */
function Progress({title}: {title: string}) {
  const percent = useJob(({job}) => job?.percent ?? 100);
  return (
    <>
      <ProgressBar label={title} percent={percent} />
      <Text variant="small" tone="inkSoft">
        {percent}% done
      </Text>
    </>
  );
}

export function JobDialog() {
  const title = useJob(({job}) => job?.title);
  const cancel = useJob(({job}) => job?.cancel);
  return (
    title !== undefined && (
      <Dialog
        title={title}
        buttons={<Button label="Cancel" variant="secondary" onPress={cancel} />}
      >
        <Progress title={title} />
      </Dialog>
    )
  );
}
