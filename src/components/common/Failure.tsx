import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface FailureProps {
  title: string;
  message: string;
  verb?: string;
  onRetry(): void;
}

export function Failure({
  title,
  message,
  verb = 'Retry',
  onRetry,
}: FailureProps) {
  return (
    <EmptyState
      glyph={TriangleAlert}
      tone="warn"
      title={title}
      message={message}
    >
      <Button label={verb} onPress={() => onRetry()} />
    </EmptyState>
  );
}
