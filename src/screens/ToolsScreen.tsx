import FileText from 'lucide-react-native/icons/file-text';
import ListTree from 'lucide-react-native/icons/list-tree';
import {ListRow, namedByTitle} from '../components/common';
import {ScrollPage, TopBar} from '../components/layout';
import type {TabProps} from './routes';

const TOOLS = [
  {
    route: 'TreeViewer',
    glyph: ListTree,
    title: 'Tree Viewer',
    detail: 'Unfold HTML or JSON, search it and export it as JSON.',
  },
  {
    route: 'Documents',
    glyph: FileText,
    title: 'Markdown',
    detail: 'Write with a live preview, then save to a project or export.',
  },
] as const;

export default function ToolsScreen({navigation}: TabProps<'Tools'>) {
  return (
    <>
      <TopBar title="Tagwren" detail="Tools" />
      <ScrollPage>
        {TOOLS.map(({route, ...tool}) => (
          <ListRow
            key={route}
            {...tool}
            naming={namedByTitle(tool.title, tool.detail)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ScrollPage>
    </>
  );
}
