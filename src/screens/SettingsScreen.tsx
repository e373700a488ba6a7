import Info from 'lucide-react-native/icons/info';
import {ScrollPage, TopBar} from '../components/layout';
import {
  ActionRow,
  AppearanceOptions,
  DataOptions,
  EditorOptions,
  OptionGroup,
} from '../components/settings';
import type {TabProps} from './routes';

export default function SettingsScreen({navigation}: TabProps<'Settings'>) {
  return (
    <>
      <TopBar title="Tagwren" detail="Settings" />
      <ScrollPage>
        <AppearanceOptions />
        <EditorOptions />
        <DataOptions />
        <OptionGroup title="App">
          <ActionRow
            label="About"
            detail="Version and open-source licences"
            glyph={Info}
            onPress={() => navigation.navigate('About')}
          />
        </OptionGroup>
      </ScrollPage>
    </>
  );
}
