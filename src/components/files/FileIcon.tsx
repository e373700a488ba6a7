import FileBraces from 'lucide-react-native/icons/file-braces';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import Music from 'lucide-react-native/icons/music';
import Type from 'lucide-react-native/icons/type';
import {View} from 'react-native';
import type {FileType} from '../../domain/project/fileTypes';
import {FILE_HUES} from '../../theme';
import type {Glyph} from '../common';

const GLYPHS: Record<FileType, Glyph> = {
  html: FileCode,
  css: FileCode,
  js: FileCode,
  php: FileCode,
  json: FileBraces,
  md: FileText,
  text: FileText,
  svg: Image,
  image: Image,
  font: Type,
  audio: Music,
  video: Film,
};

export function FileIcon({type}: {type: FileType}) {
  const Shape = GLYPHS[type];
  return (
    <View aria-hidden>
      <Shape size={16} color={FILE_HUES[type]} />
    </View>
  );
}
