import {TopBar} from '../components/layout';

export default function LearnScreen() {
  return <TopBar title="Tagwren" detail="Learn" />;
}
