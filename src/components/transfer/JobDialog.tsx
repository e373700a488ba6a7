import {useJob} from '../../stores/transfer/jobs';
import {Button, Dialog, ProgressBar, Text} from '../common';

export function JobDialog() {
  const job = useJob(state => state.job);
  return (
    job && (
      <Dialog
        title={job.title}
        buttons={
          <Button label="Cancel" variant="secondary" onPress={job.cancel} />
        }
      >
        <ProgressBar label={job.title} percent={job.percent} />
        <Text variant="small" tone="inkSoft">
          {job.percent}% done
        </Text>
      </Dialog>
    )
  );
}
