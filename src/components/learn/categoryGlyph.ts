import BookOpen from 'lucide-react-native/icons/book-open';
import Braces from 'lucide-react-native/icons/braces';
import CodeXml from 'lucide-react-native/icons/code-xml';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Palette from 'lucide-react-native/icons/palette';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';

const GLYPHS = new Map([
  ['html-basics', CodeXml],
  ['css-basics', Palette],
  ['css-layout', LayoutDashboard],
  ['javascript', Braces],
  ['interactive-pages', MousePointerClick],
  ['forms-accessibility', TextCursorInput],
]);

export const categoryGlyph = (id: string) => GLYPHS.get(id) ?? BookOpen;
