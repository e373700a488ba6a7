import FileCode from 'lucide-react-native/icons/file-code';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left';
import type {TemplateId} from '../../domain/project/projects';
import type {Glyph} from '../common';

export const TEMPLATE_GLYPHS: Record<TemplateId, Glyph> = {
  blank: FileCode,
  bootstrap: LayoutGrid,
  landing: PanelsTopLeft,
};
