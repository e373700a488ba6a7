import {TopBar} from '../components/layout';

export default function ToolsScreen() {
  return <TopBar title="Tagwren" detail="Tools" />;
}
