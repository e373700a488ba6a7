import {TopBar} from '../components/layout';
import type {StackProps} from './routes';

export default function CategoryScreen({navigation}: StackProps<'Category'>) {
  return (
    <TopBar title="Category" detail="Tagwren" onBack={navigation.goBack} />
  );
}
