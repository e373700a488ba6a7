import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import type {ItemSummary} from '../../domain/learning/course';
import {itemToContinue} from '../../domain/learning/progress';
import {useLearning} from '../../stores/learning';
import {Button} from '../common';
import {Callout} from './Callout';

interface ContinueButtonProps {
  items: ItemSummary[];
  /** Shown instead, once every item is done. */
  allDone: string;
  onOpen(item: ItemSummary): void;
}

export function ContinueButton({items, allDone, onOpen}: ContinueButtonProps) {
  const item = useLearning(({progress}) => itemToContinue(items, progress));
  const begun = useLearning(({progress}) => items.some(({id}) => progress[id]));
  return item ? (
    <Button
      label={`${begun ? 'Continue' : 'Start'}: ${item.title}`}
      glyph={Play}
      onPress={() => onOpen(item)}
    />
  ) : (
    <Callout glyph={Trophy} tone="warn" text={allDone} />
  );
}
