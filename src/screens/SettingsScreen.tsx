import {TopBar} from '../components/layout';

export default function SettingsScreen() {
  return <TopBar title="Tagwren" detail="Settings" />;
}
